import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/ui';
import type { Step } from '../types/page.types';
import { NumberTile } from './NumberTile';

export function Steps({ steps }: { steps: readonly Step[] }): ReactNode {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <Row key={step.title} leading={<NumberTile number={index + 1} />} {...step} />
      ))}
    </RowGroup>
  );
}
