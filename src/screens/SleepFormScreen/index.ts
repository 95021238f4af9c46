export { default } from './SleepFormScreen';
