import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Flag, Inline, Stack, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { countryName } from '@/utils/countries';
import { rangeLength } from '@/utils/day';
import { formatRange, plural } from '@/utils/format';
import type { PlanReview } from '../types/check.types';
import { describeEarlierDeadline, describeRuleCheck } from '../utils/describe-check';
import { describeLongestVersion } from '../utils/describe-suggestions';
import { getRuleVerdict } from '../utils/plan-check';
import { VerdictPill } from './VerdictPill';

/** Shows a trip, its verdict, and the rule checks that produced that verdict. */
export function PlanSummary({ review }: { review: PlanReview }): ReactNode {
  const { today } = useLedger();
  const { plan, ruleChecks, verdict, earlierDeadline } = review;
  const longestVersion = describeLongestVersion(review);
  return (
    <Stack gap={6}>
      <Inline>
        <Flag code={plan.country} size={40} />
        <Stack gap={2} grow>
          <Inline gap={4} spread wrap>
            <Text variant="label" style={styles.title}>
              {countryName(plan.country)}
            </Text>
            <VerdictPill check={review} />
          </Inline>
          <Text variant="detail">{`${formatRange(plan, today)} · ${plural(rangeLength(plan), 'day')}`}</Text>
        </Stack>
      </Inline>
      {earlierDeadline && (
        <Text variant="detail" color="warning">
          {describeEarlierDeadline(earlierDeadline)}
        </Text>
      )}
      {ruleChecks
        .filter((ruleCheck) => getRuleVerdict(ruleCheck) === verdict)
        .map((ruleCheck) => (
          <Text key={ruleCheck.rule.id} variant="detail">
            {ruleChecks.length > 1 && `${ruleCheck.rule.name}: `}
            {describeRuleCheck(ruleCheck, today)}
          </Text>
        ))}
      {longestVersion !== null && (
        <Text variant="smallStrong" color="body">
          {longestVersion}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
