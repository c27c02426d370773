import { useState, type ReactNode } from 'react';
import { ChoiceRow, Row, RowGroup, Section, useAction } from '@/components/ui';
import { useSetting } from '@/features/settings/hooks/use-settings';
import { usePaid } from '@/features/subscriptions/hooks/use-subscriptions';
import { useUnlock } from '@/features/subscriptions/hooks/use-unlock';
import { useAlertsService } from '../hooks/use-alerts';
import { ReminderSheet } from '../modals/ReminderSheet';
import { describeLeadDays, formatHour } from '../utils/describe-schedule';
import { PermissionBanner } from './PermissionBanner';

interface Props {
  /** Additional rows, rendered below the switch while alerts are enabled. */
  children?: ReactNode;
}

/** The alert switch and schedule. On the free tier the switch opens the paywall and resumes after a purchase. */
export function AlertSettings({ children }: Props): ReactNode {
  const alerts = useAlertsService();
  const requestUnlock = useUnlock();
  const isPaid = usePaid();
  const isEnabled = useSetting('alertsOn') && isPaid;
  const alertLeadDays = useSetting('alertLeadDays');
  const alertHour = useSetting('alertHour');
  const [isSheetOpen, setSheetOpen] = useState(false);

  const setEnabled = useAction(async (alertsOn: boolean) => {
    if (alertsOn && !(await requestUnlock())) return;
    await alerts.setEnabled(alertsOn);
  });

  return (
    <Section caption="Alerts" aside={isPaid ? undefined : 'With Plus or Premium'}>
      {isEnabled && <PermissionBanner />}
      <RowGroup>
        <ChoiceRow
          kind="switch"
          icon="notifications-outline"
          title="Visa alerts"
          detail="For all your rules and your 330 days, even with the app closed"
          checked={isEnabled}
          onChange={setEnabled.run}
        />
        {isEnabled && children}
        {isEnabled && (
          <Row
            icon="alarm-outline"
            title={`Reminders at ${formatHour(alertHour)}`}
            detail={describeLeadDays(alertLeadDays)}
            onPress={() => setSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && <ReminderSheet onClose={() => setSheetOpen(false)} />}
    </Section>
  );
}
