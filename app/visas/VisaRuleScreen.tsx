import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, Columns, IconButton, Screen } from '@/components/ui';
import { RuleAlerts } from '@/features/alerts/components/RuleAlerts';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { PlansCard } from '@/features/planner/components/PlansCard';
import { usePlans } from '@/features/planner/hooks/use-planner';
import { getRuleOutlook } from '@/features/planner/utils/rule-outlook';
import { CountedTrips } from '@/features/visas/components/detail/CountedTrips';
import { EarliestEntryCard } from '@/features/visas/components/detail/EarliestEntryCard';
import { RuleFacts } from '@/features/visas/components/detail/RuleFacts';
import { StatusCard } from '@/features/visas/components/detail/StatusCard';
import { StatusNotices } from '@/features/visas/components/detail/StatusNotices';
import { UsageChart } from '@/features/visas/components/detail/UsageChart';
import { useRules } from '@/features/visas/hooks/use-visas';
import type { VisaRule } from '@/features/visas/types/rule.types';
import { describeLimit } from '@/features/visas/utils/describe-rule';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { NotFoundScreen } from './NotFoundScreen';

function RuleDetail({ rule }: { rule: VisaRule }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const plans = usePlans();
  const status = ruleStatus(ledger, rule);
  const { reviews, forecast } = getRuleOutlook(ledger, status, plans);
  return (
    <Screen
      wide
      header={
        <BackHeader title={rule.name} subtitle={describeLimit(rule)}>
          <IconButton
            icon="create-outline"
            label="Edit rule"
            onPress={() => navigation.navigate('EditVisaRule', { id: rule.id })}
          />
        </BackHeader>
      }
    >
      <Columns
        left={
          <>
            <StatusCard status={status} />
            <StatusNotices status={status} />
            {!status.inArea && <EarliestEntryCard status={status} />}
            <UsageChart status={status} forecast={forecast} />
          </>
        }
        right={
          <>
            {rule.active && (
              <PlansCard reviews={reviews} defaultCountry={rule.zone ? undefined : rule.countryCodes[0]} />
            )}
            {rule.active && <RuleAlerts ruleId={rule.id} />}
            <CountedTrips status={status} />
            <RuleFacts rule={rule} />
          </>
        }
      />
    </Screen>
  );
}

export function VisaRuleScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const rule = useRules().find(({ id }) => id === route.params.id);
  return rule ? <RuleDetail key={rule.id} rule={rule} /> : <NotFoundScreen subject="rule" />;
}
