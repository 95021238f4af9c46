import type { Core } from '../startup/types';

export function startReminders(_core: Core): void {}
