import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconTile, Inline, showToast, useAction } from '@/components/ui';
import { ReviewCard } from '@/features/days/components/ReviewCard';
import { useCore } from '@/features/days/hooks/use-ledger';
import { undoBatch } from '@/features/imports/services/batch.service';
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
  const core = useCore();
  const undoAction = useAction(async () => {
    await undoBatch(core, batch.id);
    onReset();
    showToast('Photo backfill undone');
  }, 'That couldn’t be undone. Nothing was changed, so try again.');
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
              onPress={() => undoAction.run()}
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
