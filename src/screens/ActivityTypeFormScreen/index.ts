export { default } from './ActivityTypeFormScreen';
