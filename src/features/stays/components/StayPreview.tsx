import type { ReactNode } from 'react';
import {
  Card,
  CardHeader,
  Divider,
  Flag,
  Icon,
  Inline,
  Stack,
  Stats,
  Text,
  type IconName,
  type Stat,
} from '@/components/ui';
import { presenceOf } from '@/features/presence/utils/presence';
import type { ColorName } from '@/theme/colors';
import { countryName } from '@/utils/countries';
import { rangeLength } from '@/utils/day';
import { formatNumber, formatRange, plural } from '@/utils/format';
import type { StayPlan } from '../services/stay-entry.service';
import { describeChange, type NoteKind } from '../utils/describe-change';

const ICONS: Record<NoteKind, { name: IconName; color: ColorName }> = {
  filled: { name: 'add-circle', color: 'success' },
  replaced: { name: 'alert-circle', color: 'warning' },
  emptied: { name: 'remove-circle', color: 'warning' },
  shared: { name: 'swap-horizontal', color: 'accent' },
  kept: { name: 'shield-checkmark', color: 'accent' },
  uncounted: { name: 'information-circle', color: 'secondary' },
};

function movement(label: string, from: number, to: number): Stat {
  if (from === to) return { label, value: formatNumber(to) };
  return {
    label,
    value: `${formatNumber(from)} → ${formatNumber(to)}`,
    color: to > from ? 'success' : 'warning',
  };
}

/** What saving the form would do, in words and in the two figures that matter. */
export function StayPreview({ plan: { entry, before, after } }: { plan: StayPlan }): ReactNode {
  const was = presenceOf(before);
  const will = presenceOf(after);
  return (
    <Card testID="stay-preview" aria-live="polite">
      <CardHeader caption="What changes" />
      <Inline>
        <Flag code={entry.country} size={40} />
        <Stack gap={1} grow>
          <Text variant="subtitle">{countryName(entry.country)}</Text>
          <Text variant="detail">{`${formatRange(entry)} · ${plural(rangeLength(entry), 'day')}`}</Text>
        </Stack>
      </Inline>
      {describeChange(before, after, entry).map(({ kind, text }) => (
        <Inline key={text} gap={8} align="flex-start">
          <Icon {...ICONS[kind]} size={19} />
          <Stack grow>
            <Text>{text}</Text>
          </Stack>
        </Inline>
      ))}
      <Divider />
      <Stats
        items={[
          movement('Best 12 months', was.best?.fullDays ?? 0, will.best?.fullDays ?? 0),
          movement('All full days abroad', was.fullDays, will.fullDays),
        ]}
      />
    </Card>
  );
}
