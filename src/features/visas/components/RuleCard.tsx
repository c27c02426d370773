import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Flag, Icon, Inline, Stack, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { formatDay, formatNumber, formatWeekday } from '@/utils/format';
import type { RuleStatus } from '../types/status.types';
import { areaFlag } from '../utils/area';
import { isWindowIncomplete } from '../utils/counted-trips';
import { describeDeadline, describeLimit, describeUnknown, describeUse } from '../utils/describe-rule';
import { StatusPill } from './StatusPill';
import { UsageBar } from './UsageBar';

function Deadline({ status }: { status: RuleStatus }): ReactNode {
  const { lastSafeDay, inArea, today, urgency } = status;
  if (lastSafeDay === null) {
    return (
      <Text variant="bodyStrong" color={urgency === 'over' ? 'danger' : 'body'} style={styles.fill}>
        {describeDeadline(status)}
      </Text>
    );
  }
  return (
    <Inline gap={4} grow spread wrap>
      <Text color="secondary">{inArea ? 'Last safe day' : 'Enter today, leave by'}</Text>
      <Text variant="label">{formatWeekday(lastSafeDay, today)}</Text>
    </Inline>
  );
}

/** Summarizes a rule's status and links to its detail screen. */
export function RuleCard({ status }: { status: RuleStatus }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { rule, today, remaining, presumedDays } = status;
  const counts = [
    `${formatNumber(remaining)} remaining`,
    presumedDays > 0 && `${formatNumber(presumedDays)} presumed`,
    describeUnknown(status),
    isWindowIncomplete(ledger, rule) && `no record before ${formatDay(ledger.firstDay, today)}`,
  ];
  return (
    <Card testID="rule" onPress={() => navigation.navigate('VisaRule', { id: rule.id })}>
      <Inline>
        <Flag code={areaFlag(rule)} size={40} />
        <Inline gap={6} grow spread wrap>
          <Stack gap={1} style={styles.shrink}>
            <Text variant="label">{rule.name}</Text>
            <Text variant="detail">{describeUse(status)}</Text>
          </Stack>
          <StatusPill status={status} />
        </Inline>
      </Inline>
      <Stack gap={6}>
        <UsageBar status={status} />
        <Inline gap={2} spread wrap>
          <Text variant="small" style={styles.counts}>
            {counts.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small" style={styles.shrink}>
            {describeLimit(rule)}
          </Text>
        </Inline>
      </Stack>
      <Inline gap={6}>
        <Deadline status={status} />
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counts: { flexShrink: 1, paddingRight: 10 },
  shrink: { flexShrink: 1 },
});
