import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui';
import { useActiveStatuses } from '../hooks/use-visas';
import type { RuleStatus } from '../types/status.types';
import { describeUnknown, describeUse } from '../utils/describe-rule';
import { RuleCard } from './RuleCard';
import { RuleRow } from './RuleRow';

function isInUse({ inArea, used }: RuleStatus): boolean {
  return inArea || used > 0;
}

/** Lists the active rules by urgency. Rules that are not in use collapse to rows. */
export function ActiveRules(): ReactNode {
  const navigation = useNavigation();
  const statuses = useActiveStatuses();
  const unusedStatuses = statuses.filter((status) => !isInUse(status));
  return (
    <>
      {statuses.filter(isInUse).map((status) => (
        <RuleCard key={status.rule.id} status={status} />
      ))}
      {unusedStatuses.length > 0 && (
        <RowGroup>
          {unusedStatuses.map((status) => (
            <RuleRow
              key={status.rule.id}
              rule={status.rule}
              detail={[describeUse(status), describeUnknown(status)].filter(Boolean).join(' · ')}
              onPress={() => navigation.navigate('VisaRule', { id: status.rule.id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
