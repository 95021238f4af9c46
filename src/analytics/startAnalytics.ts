import type { Core } from '../startup/types';

export function startAnalytics(_core: Core): void {}
