export * from './dialog';
export * from './modalLayers';
export * from './toast';
