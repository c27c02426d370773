import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useRules, useVisasService } from '@/features/visas/hooks/use-visas';
import { describePresets } from '@/features/visas/utils/describe-preset';
import { findMissingPresets } from '@/features/visas/utils/preset-matching';
import { countryInSentence, type CountryCode } from '@/utils/countries';

/** States that no active rule covers `country`, and offers its presets. */
export function MissingRuleBanner({ country }: { country: CountryCode }): ReactNode {
  const visas = useVisasService();
  const presets = findMissingPresets(useLedger(), useRules(), country);
  const addPresets = useAction(async () => {
    for (const preset of presets) await visas.save(preset.fields);
  });
  return (
    <Banner
      tone="neutral"
      title={`No active rule covers ${countryInSentence(country)}`}
      message={presets.length > 0 ? describePresets(presets) : 'This trip isn’t checked against any limit.'}
    >
      {presets.length > 0 && (
        <Button
          label={presets.length > 1 ? 'Add these rules' : 'Add this rule'}
          variant="secondary"
          busy={addPresets.busy}
          onPress={() => addPresets.run()}
        />
      )}
    </Banner>
  );
}
