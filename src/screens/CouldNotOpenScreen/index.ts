export { default } from './CouldNotOpenScreen';
