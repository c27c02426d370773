import type { ReactNode } from 'react';
import { Flag, IconButton, Row, RowGroup, Section, showToast, useAction } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { countryName } from '@/utils/countries';
import { formatRange } from '@/utils/format';
import { usePlannerService, usePlans } from '../hooks/use-planner';

/** Lists the trips that have ended, newest first, so that they can be deleted. */
export function PastPlans(): ReactNode {
  const planner = usePlannerService();
  const { today } = useLedger();
  const pastPlans = usePlans()
    .filter((plan) => plan.end < today)
    .reverse();
  const remove = useAction(async (id: string) => showToast('Trip deleted', await planner.remove(id)));
  if (pastPlans.length === 0) return null;
  return (
    <Section caption="Past plans" footnote="These dates have passed, so only what was recorded counts.">
      <RowGroup>
        {pastPlans.map((plan) => (
          <Row
            key={plan.id}
            leading={<Flag code={plan.country} />}
            title={countryName(plan.country)}
            detail={formatRange(plan, today)}
            trailing={
              <IconButton
                plain
                icon="trash-outline"
                label={`Delete ${countryName(plan.country)}, ${formatRange(plan)}`}
                onPress={() => remove.run(plan.id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
