import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Flag, Icon, Inline, Pill, Stack, Text, type IconName } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';
import type { RuleStatus } from '../types/status.types';
import { areaFlag } from '../utils/area';
import { describeCard } from '../utils/describe-card';
import { describeUse, getStatusTone } from '../utils/describe-rule';
import { UsageBar } from './UsageBar';

const BADGE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

/** Summarizes a rule's status and links to its detail screen. */
export function RuleCard({ status }: { status: RuleStatus }): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useTheme().layout === 'small';
  const { rule } = status;
  const { badge, notes, deadline } = describeCard(useLedger(), status);
  const tone = getStatusTone(status);
  return (
    <Card testID="rule" onPress={() => navigation.navigate('VisaRule', { id: rule.id })}>
      <Inline>
        <Flag code={areaFlag(rule)} size={isNarrow ? 28 : 40} />
        <Inline gap={6} grow spread wrap>
          <Stack gap={1} style={styles.shrink}>
            <Text variant="label">{rule.name}</Text>
            <Text variant="detail">{describeUse(status)}</Text>
          </Stack>
          <Pill label={badge} tone={tone} icon={isNarrow ? undefined : BADGE_ICONS[tone]} />
        </Inline>
      </Inline>
      <Stack gap={6}>
        <UsageBar status={status} />
        {notes.length > 0 && <Text variant="small">{notes.join(' · ')}</Text>}
      </Stack>
      <Inline gap={6}>
        {deadline.date === null ? (
          <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'body'} style={styles.fill}>
            {deadline.label}
          </Text>
        ) : (
          <Inline gap={4} grow spread wrap>
            <Text color="secondary">{deadline.label}</Text>
            <Text variant="label">{deadline.date}</Text>
          </Inline>
        )}
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
