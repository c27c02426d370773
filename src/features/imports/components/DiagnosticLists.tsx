import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import type { Diagnostics } from '../types/import.types';
import { TruncatedList } from './TruncatedList';

export function DiagnosticLists({ skipped = [], warnings = [] }: Partial<Diagnostics>): ReactNode {
  return (
    <>
      <TruncatedList
        caption="Left out"
        items={skipped}
        renderRow={({ subject, message }) => (
          <Row
            testID="skipped-row"
            icon="alert-circle-outline"
            tone="warning"
            title={subject}
            detail={message}
          />
        )}
      />
      <TruncatedList
        caption="Worth a check"
        items={warnings}
        renderRow={({ subject, message }) => (
          <Row icon="information-circle-outline" tone="neutral" title={subject} detail={message} />
        )}
      />
    </>
  );
}
