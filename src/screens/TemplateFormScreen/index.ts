export { default } from './TemplateFormScreen';
