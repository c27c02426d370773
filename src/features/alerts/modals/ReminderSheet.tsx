import type { ReactNode } from 'react';
import { Button, Chip, IconButton, Inline, Section, Sheet, Text, useAction } from '@/components/ui';
import { useSetting, useSettingsService } from '@/features/settings/hooks/use-settings';
import { plural } from '@/utils/format';
import { formatHour } from '../utils/describe-schedule';

const LEAD_DAY_OPTIONS = [30, 14, 7, 3, 2, 1, 0];

/** Edits `alertLeadDays` and `alertHour`. Each change is saved immediately. */
export function ReminderSheet({ onClose }: { onClose: () => void }): ReactNode {
  const alertLeadDays = useSetting('alertLeadDays');
  const alertHour = useSetting('alertHour');
  const saveSettings = useAction(useSettingsService().update);
  // A restored backup can contain values outside LEAD_DAY_OPTIONS.
  const options = [...new Set([...LEAD_DAY_OPTIONS, ...alertLeadDays])].sort((a, b) => b - a);

  function toggleLeadDays(leadDays: number): void {
    const others = alertLeadDays.filter((selected) => selected !== leadDays);
    void saveSettings.run({
      alertLeadDays: alertLeadDays.includes(leadDays) ? others : [...others, leadDays],
    });
  }

  function shiftHour(hours: number): void {
    void saveSettings.run({ alertHour: (alertHour + hours + 24) % 24 });
  }

  return (
    <Sheet
      title="Reminders"
      caption="Alerts"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Section caption="Before your last safe day">
        <Inline gap={8} wrap role="group" aria-label="Days before your last safe day">
          {options.map((leadDays) => (
            <Chip
              key={leadDays}
              role="checkbox"
              label={leadDays === 0 ? 'On the day' : plural(leadDays, 'day')}
              selected={alertLeadDays.includes(leadDays)}
              onPress={() => toggleLeadDays(leadDays)}
            />
          ))}
        </Inline>
      </Section>
      <Section
        caption="Time of day"
        aside="Local time"
        footnote="Daymark also tells you when you enter a rule’s area, go over a limit, run low on days at home or reach 330 days."
      >
        <Inline spread>
          <IconButton icon="remove" label="An hour earlier" onPress={() => shiftHour(-1)} />
          <Text variant="title" aria-live="polite">
            {formatHour(alertHour)}
          </Text>
          <IconButton icon="add" label="An hour later" onPress={() => shiftHour(1)} />
        </Inline>
      </Section>
    </Sheet>
  );
}
