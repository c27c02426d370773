import type { ReactNode } from 'react';
import { Card, CardHeader, Divider, Inline, Pill, ProgressBar, Stack, Stats, Text } from '@/components/ui';
import { REQUIRED_DAYS } from '@/features/presence/utils/period';
import { presenceOf } from '@/features/presence/utils/presence';
import { formatNumber, formatRange, plural } from '@/utils/format';
import type { BatchPreview } from '../types/batch.types';
import { effectOf } from '../utils/batch-effect';

function signed(change: number): string {
  return change === 0 ? '0' : `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}`;
}

/** What saving a batch would do to the days and to the 330-day count. */
export function BatchSummary({ preview }: { preview: BatchPreview }): ReactNode {
  const { filled, changed } = effectOf(preview);
  const countries = new Set([...filled, ...changed].flatMap((record) => record.countries)).size;
  const before = presenceOf(preview.before);
  const after = presenceOf(preview.after);
  const bestBefore = before.best?.fullDays ?? 0;
  const bestAfter = after.best?.fullDays ?? 0;
  const gained = after.fullDays - before.fullDays;
  return (
    <Card testID="batch-summary">
      <CardHeader icon="calendar-outline" caption="Preview">
        <Pill label="Not saved yet" />
      </CardHeader>
      <Stack gap={2}>
        <Text variant="title">{filled.length > 0 ? plural(filled.length, 'new day') : 'No new days'}</Text>
        <Text color="secondary">{formatRange(preview.range)}</Text>
      </Stack>
      <Divider />
      <Stats
        items={[
          { label: countries === 1 ? 'Country' : 'Countries', value: countries },
          { label: 'Full days', value: signed(gained), color: gained < 0 ? 'warning' : undefined },
          { label: 'Changed', value: formatNumber(changed.length) },
        ]}
      />
      <Divider />
      <Stack gap={8}>
        <Inline gap={4} spread wrap>
          <Text color="secondary">Best 12 months</Text>
          <Text variant="bodyStrong">
            {`${bestAfter} of ${REQUIRED_DAYS} days`}
            {bestBefore > 0 && bestBefore !== bestAfter && <Text color="secondary">, was {bestBefore}</Text>}
          </Text>
        </Inline>
        <ProgressBar value={bestAfter} max={REQUIRED_DAYS} tone={after.qualified ? 'success' : 'accent'} />
      </Stack>
    </Card>
  );
}
