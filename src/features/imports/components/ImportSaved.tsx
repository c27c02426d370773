import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconTile, Inline } from '@/components/ui';
import { ReviewCard } from '@/features/days/components/ReviewCard';
import { PresenceCard } from '@/features/presence/components/PresenceCard';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { formatRange, plural } from '@/utils/format';
import { useUndoBatch } from '../hooks/use-undo-batch';
import type { Batch, BatchPreview } from '../types/batch.types';
import { effectOf } from '../utils/batch-effect';
import { ImportFrame } from './ImportFrame';

interface Props {
  batch: Batch;
  preview: BatchPreview;
  onReset: () => void;
}

export function ImportSaved({ batch, preview, onReset }: Props): ReactNode {
  const navigation = useNavigation();
  const undoAction = useUndoBatch('Import undone', onReset);
  const openTab = (screen: 'Timeline' | 'Calendar'): void =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  const addedDayCount = effectOf(preview).filled.length;
  return (
    <ImportFrame
      footer={
        <>
          <Button label="See my timeline" onPress={() => openTab('Timeline')} />
          <Inline gap={8} align="stretch">
            <Button grow label="Import another" variant="secondary" onPress={onReset} />
            <Button
              grow
              label="Undo import"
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
        title={addedDayCount > 0 ? `${plural(addedDayCount, 'day')} added` : 'History imported'}
        message={formatRange(batch)}
      />
      <PresenceCard onPress={() => openTab('Calendar')} />
      <ReviewCard />
    </ImportFrame>
  );
}
