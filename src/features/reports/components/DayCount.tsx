import type { ReactNode } from 'react';
import { Stack, Text } from '@/components/ui';
import { formatNumber } from '@/utils/format';

/** A count over its unit, for the trailing edge of a row. `unit` is singular. */
export function DayCount({ count, unit = 'day' }: { count: number; unit?: string }): ReactNode {
  return (
    <Stack gap={0} align="flex-end">
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </Text>
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {count === 1 ? unit : `${unit}s`}
      </Text>
    </Stack>
  );
}
