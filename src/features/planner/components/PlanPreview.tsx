import type { ReactNode } from 'react';
import {
  Banner,
  Card,
  CardHeader,
  Divider,
  Icon,
  Inline,
  Row,
  RowGroup,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { EarlierStayRow } from '@/features/visas/components/EarlierStayRow';
import { useRules } from '@/features/visas/hooks/use-visas';
import { isWindowIncomplete } from '@/features/visas/utils/counted-trips';
import { TONES } from '@/theme/colors';
import type { DayRange } from '@/utils/day';
import type { PlanReview } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { describeEarlierDeadline, describeRuleCheck, VERDICT_TONES } from '../utils/describe-check';
import { describePlanImpact } from '../utils/describe-impact';
import { describeLongestVersion, listDateOptions, type DateOption } from '../utils/describe-suggestions';
import { findMissingRule } from '../utils/missing-rule';
import { getRuleVerdict } from '../utils/plan-check';
import { reviewPlan } from '../utils/plan-review';
import { createSchedules } from '../utils/schedule';
import { MissingRuleBanner } from './MissingRuleBanner';
import { PresenceImpactCard } from './PresenceImpactCard';
import { getVerdictIcon, VerdictPill } from './VerdictPill';

interface Props {
  plan: PlannedTrip;
  otherPlans: readonly PlannedTrip[];
  onChangeDates: (dates: DayRange) => void;
}

const OPTION_ICONS: Record<DateOption['kind'], IconName> = {
  shorten: 'cut-outline',
  extend: 'resize-outline',
  move: 'calendar-outline',
};

function RuleChecksCard({ review }: { review: PlanReview }): ReactNode {
  const { today } = useLedger();
  return (
    <Card testID="plan-check" aria-live="polite">
      <CardHeader icon="id-card-outline" caption="Your rules">
        <VerdictPill check={review} />
      </CardHeader>
      {review.ruleChecks.map((ruleCheck) => {
        const verdict = getRuleVerdict(ruleCheck);
        return (
          <Inline key={ruleCheck.rule.id} gap={10} align="flex-start">
            <Icon name={getVerdictIcon(verdict)} color={TONES[VERDICT_TONES[verdict]].text} />
            <Stack gap={2} grow>
              <Text variant="label">{ruleCheck.rule.name}</Text>
              <Text variant="detail">{describeRuleCheck(ruleCheck, today)}</Text>
            </Stack>
          </Inline>
        );
      })}
      <Divider />
      <Text variant="small">
        {describeLongestVersion(review)}
        {review.plan.start < today && ' This trip has started, so recorded days replace planned ones.'}
      </Text>
    </Card>
  );
}

/** Evaluates an unsaved trip together with `otherPlans`. */
export function PlanPreview({ plan, otherPlans, onChangeDates }: Props): ReactNode {
  const ledger = useLedger();
  const rules = useRules();
  const review = reviewPlan(createSchedules(ledger, rules, [...otherPlans, plan]), plan);
  const { verdict, earlierDeadline } = review;
  const options = listDateOptions(review, ledger.today);
  const missingRule = findMissingRule(ledger, rules, review);
  const firstCheckedDay = Math.max(plan.start, ledger.today);
  const isRecordIncomplete = review.ruleChecks.some(({ rule }) =>
    isWindowIncomplete(ledger, rule, firstCheckedDay),
  );
  return (
    <>
      {earlierDeadline && (
        <Banner
          tone="warning"
          title="Your last safe day comes first"
          message={describeEarlierDeadline(earlierDeadline)}
        />
      )}
      {missingRule && <MissingRuleBanner {...missingRule} />}
      {verdict !== 'no-rule' && <RuleChecksCard review={review} />}
      {options.length > 0 && (
        <RowGroup>
          {options.map((option) => (
            <Row
              key={option.title}
              icon={OPTION_ICONS[option.kind]}
              title={option.title}
              detail={option.detail}
              onPress={() => onChangeDates(option)}
            />
          ))}
        </RowGroup>
      )}
      {isRecordIncomplete && (
        <RowGroup>
          <EarlierStayRow />
        </RowGroup>
      )}
      <PresenceImpactCard impact={describePlanImpact(ledger, plan, otherPlans)} />
    </>
  );
}
