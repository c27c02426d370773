import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, Button, IconTile, Inline, Screen } from '@/components/ui';
import { ReviewCard } from '@/features/days/components/ReviewCard';
import { PresenceCard } from '@/features/presence/components/PresenceCard';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { formatRange, plural } from '@/utils/format';
import { useUndoBatch } from '../hooks/use-undo-batch';
import type { Batch } from '../types/batch.types';
import { BATCH_LABELS } from '../utils/describe-batch';

interface Props {
  batch: Batch;
  filledDayCount: number;
  doneLabel: string;
  onDone: () => void;
  /** Returns to the first step. Also called after an undo. */
  onReset: () => void;
}

/** The final step of a saved import or photo backfill. */
export function BatchSaved({ batch, filledDayCount, doneLabel, onDone, onReset }: Props): ReactNode {
  const navigation = useNavigation();
  const undoAction = useUndoBatch(onReset);
  const { screenTitle, noun, repeatLabel } = BATCH_LABELS[batch.kind];
  return (
    <Screen
      header={<BackHeader title={screenTitle} />}
      footer={
        <>
          <Button label={doneLabel} onPress={onDone} />
          <Inline gap={8} align="stretch">
            <Button grow label={repeatLabel} variant="secondary" onPress={onReset} />
            <Button
              grow
              label={`Undo ${noun}`}
              variant="secondary"
              busy={undoAction.busy}
              onPress={() => undoAction.run(batch)}
            />
          </Inline>
        </>
      }
    >
      <PageIntro
        art={<IconTile name="checkmark" tone="success" size={56} />}
        title={filledDayCount > 0 ? `${plural(filledDayCount, 'day')} added` : 'History updated'}
        message={formatRange(batch)}
      />
      <PresenceCard onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true })} />
      <ReviewCard />
    </Screen>
  );
}
