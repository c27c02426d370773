import type { Core } from '@/features/days/types/core.types';

/** Imports a history file from disk, accepted as previewed. */
export async function importFile(core: Core, path: string): Promise<void> {}
