import { useState, type ReactNode } from 'react';
import { Banner, Button, ConfirmSheet, Row, RowGroup, Section } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { dayAt } from '@/utils/day';
import { formatDay, formatList, formatRange, plural } from '@/utils/format';
import { useBatches } from '../hooks/use-batches';
import { useUndoBatch } from '../hooks/use-undo-batch';
import type { Batch, BatchKind } from '../types/batch.types';

function contentsOf({ kind, pointCount, stayKeys }: Batch): string {
  return formatList([
    ...(pointCount > 0 ? [plural(pointCount, kind === 'photos' ? 'photo' : 'point')] : []),
    ...(stayKeys.length > 0 ? [plural(stayKeys.length, 'stay')] : []),
  ]);
}

/** The saved batches of one kind, each with a way to undo it. Shows nothing while there are none. */
export function BatchList({ kind, caption }: { kind: BatchKind; caption: string }): ReactNode {
  const core = useCore();
  const { today } = useLedger();
  const { value = [], error, reload } = useBatches();
  const [chosen, setChosen] = useState<Batch | null>(null);
  const undo = useUndoBatch('Import undone', () => setChosen(null));

  if (error) {
    return (
      <Banner tone="danger" title={`${caption} couldn’t be loaded`}>
        <Button label="Try again" variant="secondary" onPress={reload} />
      </Banner>
    );
  }
  const batches = value.filter((batch) => batch.kind === kind);
  if (batches.length === 0) return null;
  const offsetAt = core.clock.readZone();
  const addedOn = ({ createdAt }: Batch): string => formatDay(dayAt(createdAt, offsetAt(createdAt)), today);
  return (
    <Section caption={caption}>
      <RowGroup>
        {batches.map((batch) => (
          <Row
            key={batch.id}
            icon={kind === 'photos' ? 'images-outline' : 'document-text-outline'}
            title={batch.title}
            detail={`${formatRange(batch)}\n${contentsOf(batch)}, added ${addedOn(batch)}`}
            trailing={
              <Button
                label="Undo"
                aria-label={`Undo ${batch.title}`}
                variant="link"
                onPress={() => setChosen(batch)}
              />
            }
          />
        ))}
      </RowGroup>
      {chosen && (
        <ConfirmSheet
          title="Undo this import?"
          message={`This takes back ${contentsOf(chosen)} for ${formatRange(chosen)}. What Daymark recorded, what you entered by hand and your other imports all stay.`}
          confirmLabel="Undo import"
          cancelLabel="Keep it"
          busy={undo.busy}
          onConfirm={() => undo.run(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}
