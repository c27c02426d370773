import { useState, type ReactNode } from 'react';
import { Banner, Button, ConfirmSheet, Row, RowGroup, Section } from '@/components/ui';
import { useHistoryQuery } from '@/features/days/hooks/use-history-query';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { dayAt } from '@/utils/day';
import { formatDay, formatRange } from '@/utils/format';
import { useUndoBatch } from '../hooks/use-undo-batch';
import { listBatches } from '../services/batch.service';
import type { Batch, BatchKind } from '../types/batch.types';
import { BATCH_LABELS, describeBatchContents } from '../utils/describe-batch';

/** The saved batches of one kind, each with a way to undo it. Shows nothing while there are none. */
export function BatchList({ kind, caption }: { kind: BatchKind; caption: string }): ReactNode {
  const core = useCore();
  const { today } = useLedger();
  const { value = [], error, reload } = useHistoryQuery(listBatches);
  const [chosen, setChosen] = useState<Batch | null>(null);
  const undo = useUndoBatch(() => setChosen(null));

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
            detail={`${formatRange(batch)}\n${describeBatchContents(batch)}, added ${addedOn(batch)}`}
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
          title={`Undo this ${BATCH_LABELS[kind].noun}?`}
          message={`This takes back ${describeBatchContents(chosen)} for ${formatRange(chosen)}. Everything else in your history stays.`}
          confirmLabel={`Undo ${BATCH_LABELS[kind].noun}`}
          cancelLabel="Keep it"
          busy={undo.busy}
          onConfirm={() => undo.run(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}
