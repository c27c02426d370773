import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Assets } from '@/services/assets/assets.types';

export const nodeAssets: Assets = {
  read: async (path) => new Uint8Array(await readFile(join(__dirname, '../../assets', path))),
};
