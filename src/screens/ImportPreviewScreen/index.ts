export { default } from './ImportPreviewScreen';
