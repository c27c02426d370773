import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row } from '@/components/ui';
import { getRulePath } from '@/constants/links';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { formatWeekday } from '@/utils/format';
import { useAlertsService } from '../hooks/use-alerts';
import { AlertSettings } from './AlertSettings';

/** The alert settings plus the date of the next alert scheduled for the rule with `ruleId`. */
export function RuleAlerts({ ruleId }: { ruleId: string }): ReactNode {
  const { today } = useLedger();
  const nextAlert = useStore(useAlertsService().store, ({ pending }) =>
    pending.find(({ path }) => path === getRulePath(ruleId)),
  );
  return (
    <AlertSettings>
      {nextAlert && (
        <Row
          icon="calendar-outline"
          title="Next alert for this rule"
          detail={nextAlert.dueDay === today ? 'Today' : formatWeekday(nextAlert.dueDay, today)}
        />
      )}
    </AlertSettings>
  );
}
