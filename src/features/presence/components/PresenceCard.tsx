import type { ReactNode } from 'react';
import {
  Card,
  CardHeader,
  Divider,
  Inline,
  Pill,
  ProgressRing,
  Stack,
  Stats,
  Text,
  type PillProps,
} from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useTheme } from '@/theme/use-theme';
import { formatDay, formatNumber, formatRange, preventLineBreaks } from '@/utils/format';
import { describePresence, type PresenceStage } from '../utils/describe-presence';
import { REQUIRED_DAYS } from '../utils/period';
import { presenceOf } from '../utils/presence';

const STAGES: Record<PresenceStage, PillProps> = {
  'not-started': { label: 'Not started', tone: 'accent' },
  'in-progress': { label: 'In progress', tone: 'accent' },
  qualified: { label: 'Test met', tone: 'success', icon: 'checkmark-circle' },
  closed: { label: 'Period closed', tone: 'neutral', icon: 'time-outline' },
};

/** The user's standing in the 330-day physical presence test. */
export function PresenceCard({ onPress }: { onPress: () => void }): ReactNode {
  const ledger = useLedger();
  const { layout } = useTheme();
  const { best, bestHasClosed, qualified, trailingDays, homeDaysLeft, qualifiesOn, fullDays } =
    presenceOf(ledger);
  const { stage, headline, outlook, date, allowance } = describePresence(ledger);
  const bestDays = best?.fullDays ?? 0;
  return (
    <Card testID="presence" onPress={onPress}>
      <CardHeader icon="earth-outline" caption="330-day test">
        <Pill {...STAGES[stage]} />
      </CardHeader>
      <Inline gap={layout === 'small' ? 14 : 18}>
        <ProgressRing
          value={bestDays}
          max={REQUIRED_DAYS}
          tone={STAGES[stage].tone}
          size={layout === 'small' ? 114 : 126}
        >
          <Text variant="hero" testID="best-days" maxFontSizeMultiplier={1}>
            {bestDays}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1}>
            {qualified ? 'full days' : `of ${REQUIRED_DAYS} days`}
          </Text>
        </ProgressRing>
        <Stack gap={8} grow>
          <Stack gap={2}>
            <Text variant={layout === 'small' ? 'subtitle' : 'headline'}>{headline}</Text>
            <Text>
              {outlook}
              {date && <Text variant="bodyStrong" color="accent">{` ${preventLineBreaks(date)}.`}</Text>}
            </Text>
          </Stack>
          {best && (
            <Stack gap={0}>
              <Text variant="smallStrong">
                {bestHasClosed ? 'Best 12 months, now closed' : 'Best 12 months'}
              </Text>
              <Text variant="small">{formatRange(best)}</Text>
            </Stack>
          )}
        </Stack>
      </Inline>
      <Divider />
      <Stats
        items={[
          { label: 'In last 365', value: trailingDays },
          { label: ledger.home === 'US' ? 'US days left' : 'Home days left', value: homeDaysLeft },
          qualifiesOn === null
            ? { label: 'All time', value: formatNumber(fullDays) }
            : { label: 'Projected', value: formatDay(qualifiesOn, qualifiesOn) },
        ]}
      />
      {allowance && <Text variant="small">{allowance}</Text>}
    </Card>
  );
}
