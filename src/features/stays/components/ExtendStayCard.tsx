import type { ReactNode } from 'react';

export function ExtendStayCard(): ReactNode {
  return null;
}
