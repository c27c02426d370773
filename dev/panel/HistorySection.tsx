import type { ReactNode } from 'react';
import { Button, Section, useAction } from '@/components/ui';
import { useRuntime } from '../../app/runtime/runtime.provider';
import { loadSample } from '../sample/load-sample';

export function HistorySection({ onLoaded }: { onLoaded: () => void }): ReactNode {
  const { core, visas } = useRuntime();
  const load = useAction(() => loadSample(core, visas).then(onLoaded));
  return (
    <Section
      caption="History"
      footnote="Eighteen months of a nomad’s fixes, ending today, fed through the real intake."
    >
      <Button
        label="Load sample history"
        variant="tinted"
        icon="earth-outline"
        busy={load.busy}
        onPress={() => load.run()}
      />
    </Section>
  );
}
