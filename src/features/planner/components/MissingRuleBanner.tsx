import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useVisasService } from '@/features/visas/hooks/use-visas';
import type { MissingRule } from '../utils/missing-rule';

export function MissingRuleBanner({ title, message, presets }: MissingRule): ReactNode {
  const visas = useVisasService();
  const addPresets = useAction(async () => {
    for (const preset of presets) await visas.save(preset.fields);
  });
  return (
    <Banner tone="warning" title={title} message={message}>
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
