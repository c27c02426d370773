import type { ReactNode } from 'react';
import { Card, Flag, Inline, Stack, Stats, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useTheme } from '@/theme/use-theme';
import type { Day } from '@/utils/day';
import { formatDay, formatNumber, plural } from '@/utils/format';
import type { RuleKind } from '../../types/rule.types';
import type { RuleStatus } from '../../types/status.types';
import { areaFlag } from '../../utils/area';
import { isWindowIncomplete } from '../../utils/counted-trips';
import { unitOf, URGENCY_TONES } from '../../utils/describe-rule';
import { explainDeadline, getUsedLabel, summarizeStatus } from '../../utils/describe-status';
import { UsageBar } from '../UsageBar';

const WINDOW_START_LABELS: Record<RuleKind, string> = {
  rolling: 'Window start',
  visit: 'Visit start',
  yearly: 'Year start',
};
/** The longest headline that fits beside the flag in the `hero` variant. */
const MAX_HERO_LENGTH = 13;

/** Omits the year for a day in the last 365, so that three figures fit on a narrow screen. */
function formatWindowStart(day: Day, today: Day): string {
  return today - day < 365 ? formatDay(day, day) : formatDay(day);
}

export function StatusCard({ status }: { status: RuleStatus }): ReactNode {
  const ledger = useLedger();
  const { layout } = useTheme();
  const { rule, today, used, remaining, windowStart, urgency, presumedDays } = status;
  const { caption, headline, detail } = summarizeStatus(status);
  const notes = [
    explainDeadline(status),
    presumedDays > 0 &&
      `Includes ${plural(presumedDays, `presumed ${unitOf(rule)}`)} with no record and no sign that you left.`,
    isWindowIncomplete(ledger, rule) &&
      'Any days there before your record starts aren’t included. You can add them below.',
  ].filter(Boolean);
  return (
    <Card testID="rule-status">
      <Stack gap={2}>
        <Inline>
          <Stack gap={2} grow>
            <Text variant="caption" role="heading">
              {caption}
            </Text>
            <Text
              variant={layout === 'small' || headline.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
              color={urgency === 'over' ? 'danger' : 'heading'}
            >
              {headline}
            </Text>
          </Stack>
          <Flag code={areaFlag(rule)} size={layout === 'small' ? 40 : 52} />
        </Inline>
        <Text variant="detail">{detail}</Text>
      </Stack>
      <UsageBar status={status} />
      <Stats
        items={[
          { label: getUsedLabel(rule), value: formatNumber(used) },
          {
            label: 'Remaining',
            value: formatNumber(remaining),
            color: urgency === 'fine' ? undefined : URGENCY_TONES[urgency],
          },
          ...(windowStart === null
            ? []
            : [{ label: WINDOW_START_LABELS[rule.kind], value: formatWindowStart(windowStart, today) }]),
        ]}
      />
      {notes.length > 0 && <Text variant="small">{notes.join(' ')}</Text>}
    </Card>
  );
}
