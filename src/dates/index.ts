export * from './days';
export * from './periods';
export * from './times';
export * from './types';
export * from './zones';
