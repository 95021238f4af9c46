import type { Files } from '../files';

export const phoneFiles = {} as Files;
