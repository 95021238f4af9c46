import type { Core } from '../startup/types';

export async function startBackup(_core: Core): Promise<void> {}
