import type { ReactNode } from 'react';
import { Section, Segments, useAction } from '@/components/ui';
import { useSetting, useSettingsService } from '../hooks/use-settings';
import type { Appearance } from '../types/settings.types';

const OPTIONS: readonly { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSettings(): ReactNode {
  const settings = useSettingsService();
  const chosen = useSetting('appearance');
  const choose = useAction((appearance: Appearance) => settings.update({ appearance }));
  return (
    <Section caption="Appearance">
      <Segments label="Appearance" options={OPTIONS} value={chosen} onChange={choose.run} />
    </Section>
  );
}
