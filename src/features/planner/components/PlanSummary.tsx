import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Flag, Inline, Stack, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { countryName } from '@/utils/countries';
import { rangeLength } from '@/utils/day';
import { formatRange, plural } from '@/utils/format';
import type { PlanCheck } from '../types/check.types';
import { describeRuleCheck } from '../utils/describe-check';
import { getRuleVerdict } from '../utils/plan-check';
import { VerdictPill } from './VerdictPill';

/** Shows a trip, its verdict, and the rule checks that produced that verdict. */
export function PlanSummary({ check }: { check: PlanCheck }): ReactNode {
  const { today } = useLedger();
  const { plan, ruleChecks, verdict } = check;
  return (
    <Stack gap={8}>
      <Inline>
        <Flag code={plan.country} size={40} />
        <Inline gap={6} grow spread wrap>
          <Stack gap={1} style={styles.title}>
            <Text variant="label">{countryName(plan.country)}</Text>
            <Text variant="detail">{`${formatRange(plan, today)} · ${plural(rangeLength(plan), 'day')}`}</Text>
          </Stack>
          <VerdictPill check={check} />
        </Inline>
      </Inline>
      {ruleChecks
        .filter((ruleCheck) => getRuleVerdict(ruleCheck) === verdict)
        .map((ruleCheck) => (
          <Text key={ruleCheck.rule.id} variant="detail">
            {ruleChecks.length > 1 && `${ruleCheck.rule.name}: `}
            {describeRuleCheck(ruleCheck, today)}
          </Text>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
