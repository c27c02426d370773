import type { ReactNode } from 'react';
import { ChoiceRow, RowGroup, Section, Segments, Stack, Text, useAction } from '@/components/ui';
import { useSetting, useSettingsService } from '@/features/settings/hooks/use-settings';
import type { AccuracyMode } from '@/features/settings/types/settings.types';
import { useServices } from '@/providers/services.context';
import type { Clock } from '@/services/clock/clock.types';
import { useTheme } from '@/theme/use-theme';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import type { TrackingState } from '../types/tracking.types';
import { formatInstant } from '../utils/describe-health';
import { SILENT_DAYS } from '../utils/health';
import { HealthBanner } from './HealthBanner';

const MODES = [
  { value: 'low', label: 'Low power' },
  { value: 'precise', label: 'Precise' },
] as const;

const MODE_NOTES: Record<AccuracyMode, string> = {
  low: 'Light on the battery, and enough to tell which country you’re in.',
  precise: 'Catches short border crossings, and uses more battery.',
};

function describeCapture({ health, access, lastFixAt }: TrackingState, clock: Clock): string {
  if (health === 'off') return 'Off. No location is recorded.';
  if (lastFixAt !== null) return `Last location ${formatInstant(lastFixAt, clock)}`;
  return access.level === 'none' ? 'Needs your location' : 'Waiting for a location';
}

/** The tracking section of Settings. */
export function TrackingSettings(): ReactNode {
  const { clock, device } = useServices();
  const { sizes } = useTheme();
  const tracking = useTrackingService();
  const state = useTracking();
  const trackingOn = useSetting('trackingOn');
  const mode = useSetting('accuracyMode');
  const isReminderOn = useSetting('silenceReminder');
  const isBlocked = state.notificationPermission === 'denied';

  const save = useAction(useSettingsService().update);
  const setOn = useAction(tracking.setOn);
  const setReminder = useAction(async (on: boolean) => {
    const allowed = await tracking.setReminder(on);
    if (on && isBlocked && !allowed) await device.openSystemSettings();
  });

  return (
    <Section caption="Tracking">
      {state.health !== 'off' && <HealthBanner />}
      <RowGroup>
        <ChoiceRow
          kind="switch"
          icon="navigate-outline"
          title="Track my days"
          detail={describeCapture(state, clock)}
          checked={trackingOn}
          onChange={setOn.run}
        />
        {trackingOn && (
          <Stack gap={8} style={{ padding: sizes.cardPadding }}>
            <Segments
              label="Accuracy"
              options={MODES}
              value={mode}
              onChange={(accuracyMode) => save.run({ accuracyMode })}
            />
            <Text variant="detail">{MODE_NOTES[mode]}</Text>
          </Stack>
        )}
        {trackingOn && (
          <ChoiceRow
            kind="switch"
            icon="notifications-outline"
            title="Tell me if it stops"
            detail={
              isBlocked
                ? 'Needs notifications, which are off in your phone’s settings'
                : `After ${SILENT_DAYS} days with no location`
            }
            checked={isReminderOn && state.notificationPermission === 'granted'}
            onChange={setReminder.run}
          />
        )}
      </RowGroup>
    </Section>
  );
}
