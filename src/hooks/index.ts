export * from './useAskToDelete';
export * from './useAttempt';
export * from './useCore';
export * from './useEditor';
export * from './useMeasuredWidth';
export * from './useModalLayer';
export * from './useStoredData';
