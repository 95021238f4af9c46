export { default } from './TemplatesScreen';
