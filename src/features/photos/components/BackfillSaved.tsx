import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconTile, Inline } from '@/components/ui';
import { ReviewCard } from '@/features/days/components/ReviewCard';
import { useUndoBatch } from '@/features/imports/hooks/use-undo-batch';
import type { Batch } from '@/features/imports/types/batch.types';
import { PresenceCard } from '@/features/presence/components/PresenceCard';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { formatRange, plural } from '@/utils/format';
import { BackfillFrame } from './BackfillFrame';

interface Props {
  batch: Batch;
  filledDayCount: number;
  onReset: () => void;
}

export function BackfillSaved({ batch, filledDayCount, onReset }: Props): ReactNode {
  const navigation = useNavigation();
  const undoAction = useUndoBatch('Photo backfill undone', onReset);
  return (
    <BackfillFrame
      footer={
        <>
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Inline gap={8} align="stretch">
            <Button grow label="Scan more" variant="secondary" onPress={onReset} />
            <Button
              grow
              label="Undo"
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
        title={filledDayCount > 0 ? `${plural(filledDayCount, 'day')} filled` : 'History updated'}
        message={formatRange(batch)}
      />
      <PresenceCard onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true })} />
      <ReviewCard />
    </BackfillFrame>
  );
}
