export { default } from './ActivityTypesScreen';
