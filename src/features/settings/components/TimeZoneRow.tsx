import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ChoiceRow, Row, RowGroup, Sheet, Text, useAction } from '@/components/ui';
import { useSetting, useSettingsService } from '../hooks/use-settings';
import type { TimeZoneMode } from '../types/settings.types';

const CHOICES = {
  device: {
    icon: 'phone-portrait-outline',
    title: 'Phone’s clock',
    detail: 'Best if your phone sets its time zone automatically',
  },
  position: {
    icon: 'location-outline',
    title: 'Local time where you were',
    detail: 'Best if you keep your phone on home time',
  },
} as const;

/** `recount` dates every point again, which takes a moment on a long history. */
export function TimeZoneRow({ recount }: { recount: () => Promise<void> }): ReactNode {
  const settings = useSettingsService();
  const mode = useSetting('timeZoneMode');
  const [open, setOpen] = useState(false);
  const choose = useAction(async (timeZoneMode: TimeZoneMode) => {
    await settings.update({ timeZoneMode });
    await recount();
  }, 'Your days couldn’t be recounted. Try again.');
  return (
    <>
      <Row
        icon="time-outline"
        title="Time zones"
        detail={CHOICES[mode].title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          caption="Time zones"
          title="When is midnight?"
          footer={
            <Button
              label={choose.busy ? 'Recounting your days' : 'Done'}
              busy={choose.busy}
              onPress={() => setOpen(false)}
            />
          }
          onClose={() => setOpen(false)}
        >
          <Text>
            This decides the date of each recorded location. Changing it recounts your whole history.
          </Text>
          <View role="radiogroup" aria-label="Time zones">
            <RowGroup>
              {(['device', 'position'] as const).map((choice) => (
                <ChoiceRow
                  key={choice}
                  kind="radio"
                  {...CHOICES[choice]}
                  checked={choice === mode}
                  onChange={() => choose.run(choice)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
