export { default } from './WorkoutFormScreen';
