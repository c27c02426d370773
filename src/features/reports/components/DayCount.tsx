import type { ReactNode } from 'react';
import { Stack, Text } from '@/components/ui';
import { formatNumber } from '@/utils/format';

/** A day count over its unit, for the trailing edge of a row. */
export function DayCount({ count }: { count: number }): ReactNode {
  return (
    <Stack gap={0} align="flex-end">
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </Text>
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {count === 1 ? 'day' : 'days'}
      </Text>
    </Stack>
  );
}
