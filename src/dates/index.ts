export * from './days';
export * from './times';
export * from './types';
export * from './zones';
