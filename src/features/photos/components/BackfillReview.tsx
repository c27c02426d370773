import type { ReactNode } from 'react';
import { Button, LeaveGuard, showToast, Stack, Text, useAction } from '@/components/ui';
import { BatchSummary } from '@/features/imports/components/BatchSummary';
import type { BatchPreview } from '@/features/imports/types/batch.types';
import { effectOf } from '@/features/imports/utils/batch-effect';
import type { Day } from '@/utils/day';
import { plural } from '@/utils/format';
import type { BackfillController, BackfillState } from '../services/backfill-controller';
import { AccessBanners } from './AccessBanners';
import { BackfillFrame } from './BackfillFrame';
import { PhotoDayList } from './PhotoDayList';
import { SkippedSummary } from './SkippedPhotos';

interface Props {
  state: Extract<BackfillState, { kind: 'review' }>;
  controller: BackfillController;
}

const LEAVE_PROMPT = {
  title: 'Discard these days?',
  message: 'Nothing from your photos has been saved yet.',
  cancelLabel: 'Keep reviewing',
};

function getAcceptLabel(selectedCount: number, totalCount: number): string {
  if (selectedCount === 0) return 'Select a day to accept';
  const isEveryDay = selectedCount === totalCount && totalCount > 2;
  return `Accept ${isEveryDay ? 'all ' : ''}${plural(selectedCount, 'day')}`;
}

/** Always returns text, so that toggling a day does not shift the rows below it. */
function describeAssumedDays(preview: BatchPreview): string {
  const dayCount = effectOf(preview).filled.filter(({ source }) => source === 'assumed').length;
  return `${dayCount === 0 ? 'No days' : plural(dayCount, 'day')} assumed between photos in one country.`;
}

export function BackfillReview({ state, controller }: Props): ReactNode {
  const { result, selectedDays, preview, isPreviewStale } = state;
  const saveAction = useAction(controller.saveSelection);

  function selectDays(days: readonly Day[], isSelected: boolean): void {
    if (saveAction.busy) return;
    controller
      .setDaysSelected(days, isSelected)
      .catch(() => showToast('The preview couldn’t be updated. Check that there is free space.'));
  }

  const header = (
    <Stack>
      <Stack gap={8} aria-busy={isPreviewStale} style={isPreviewStale && { opacity: 0.6 }}>
        <BatchSummary preview={preview} />
        <Text variant="small" style={{ paddingHorizontal: 4 }}>
          {describeAssumedDays(preview)}
        </Text>
      </Stack>
      <AccessBanners result={result} onReset={controller.resetBackfill} />
      <SkippedSummary skipCounts={result.skipCounts} />
    </Stack>
  );
  return (
    <BackfillFrame
      scroll={false}
      footer={
        <>
          <Button
            label={getAcceptLabel(selectedDays.size, result.days.length)}
            disabled={selectedDays.size === 0}
            busy={saveAction.busy}
            onPress={() => saveAction.run()}
          />
          <Button
            label="Cancel"
            variant="link"
            disabled={saveAction.busy}
            onPress={controller.resetBackfill}
          />
        </>
      }
    >
      <PhotoDayList
        photoDays={result.days}
        header={header}
        selectedDays={selectedDays}
        onSelect={selectDays}
      />
      <LeaveGuard unsaved={!saveAction.busy} prompt={LEAVE_PROMPT} />
    </BackfillFrame>
  );
}
