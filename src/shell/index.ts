export { default as CoreProvider } from './CoreProvider';
export { default as OverlayProvider } from './OverlayProvider';
export { default as RecoveryBoundary } from './RecoveryBoundary';
