export { default } from './PlanWeeksScreen';
