import { useState, type ReactNode } from 'react';
import { Row, RowGroup, Sheet } from '@/components/ui';
import { formatList, formatNumber, plural } from '@/utils/format';
import type { SkipCounts } from '../types/backfill.types';
import { describeSkipped } from '../utils/describe-skipped';

interface Props {
  skipCounts: SkipCounts;
}

/** One row per reason, with its photo count and explanation. */
export function SkippedList({ skipCounts }: Props): ReactNode {
  return (
    <RowGroup>
      {describeSkipped(skipCounts).map(({ icon, label, explanation, photoCount }) => (
        <Row
          key={label}
          testID="skipped-photos"
          icon={icon}
          tone="neutral"
          title={`${plural(photoCount, 'photo')} ${label}`}
          detail={explanation}
        />
      ))}
    </RowGroup>
  );
}

/** A single row that opens `SkippedList` in a sheet. Renders nothing if no photo was skipped. */
export function SkippedSummary({ skipCounts }: Props): ReactNode {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const reasons = describeSkipped(skipCounts);
  if (reasons.length === 0) return null;
  const totalCount = reasons.reduce((sum, { photoCount }) => sum + photoCount, 0);
  const title = `${plural(totalCount, 'photo')} left out`;
  return (
    <>
      <RowGroup>
        <Row
          icon="images-outline"
          tone="neutral"
          title={title}
          detail={formatList(reasons.map(({ label, photoCount }) => `${formatNumber(photoCount)} ${label}`))}
          onPress={() => setSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setSheetOpen(false)}>
          <SkippedList skipCounts={skipCounts} />
        </Sheet>
      )}
    </>
  );
}
