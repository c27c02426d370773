import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useSetting, useSettingsService } from '@/features/settings/hooks/use-settings';
import { useRules, useVisasService } from '../hooks/use-visas';
import type { Preset } from '../types/rule.types';
import { areaInSentence } from '../utils/area';
import { describePresets } from '../utils/describe-preset';
import { findPresetsToOffer } from '../utils/preset-matching';

/** Offers the current country's presets until the user accepts or declines them. */
export function PresetOffer(): ReactNode {
  const visas = useVisasService();
  const settings = useSettingsService();
  const offeredIds = useSetting('offeredPresets');
  const presets = findPresetsToOffer(useLedger(), useRules(), offeredIds);
  const answer = useAction(async (accepted: readonly Preset[]) => {
    for (const preset of accepted) await visas.save(preset.fields);
    await settings.update({ offeredPresets: [...offeredIds, ...presets.map((preset) => preset.id)] });
  });

  const [firstPreset] = presets;
  if (!firstPreset) return null;
  return (
    <Banner
      tone="accent"
      icon="id-card"
      title={`Count your days in ${areaInSentence(firstPreset.fields)}?`}
      message={describePresets(presets)}
    >
      <Button
        grow
        label={presets.length > 1 ? 'Add these rules' : 'Add this rule'}
        variant="secondary"
        busy={answer.busy}
        onPress={() => answer.run(presets)}
      />
      <Button label="No thanks" variant="link" disabled={answer.busy} onPress={() => answer.run([])} />
    </Banner>
  );
}
