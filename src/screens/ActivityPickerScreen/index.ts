export { default } from './ActivityPickerScreen';
