import type { ReactNode } from 'react';

export function BackupOffer(): ReactNode {
  return null;
}
