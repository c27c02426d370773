import type { ReactNode } from 'react';

export function PhotosSection(): ReactNode {
  return null;
}
