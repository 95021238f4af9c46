import type { Core } from '../startup/types';

export function startWidget(_core: Core): void {}
