export { default } from './RestorePreviewScreen';
