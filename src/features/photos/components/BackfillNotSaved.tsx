import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Button, EmptyState, Inline, Section, Stack } from '@/components/ui';
import type { BackfillState } from '../services/backfill-controller';
import { AccessBanners, OpenSettingsButton } from './AccessBanners';
import { BackfillFrame } from './BackfillFrame';
import { PickPhotosButton, type PickerProps } from './PickPhotosButton';
import { SkippedList } from './SkippedPhotos';

interface Props extends PickerProps {
  state: Extract<BackfillState, { kind: 'denied' | 'failed' | 'empty' }>;
  onReset: () => void;
}

function describeOutcome(state: Props['state']): ComponentProps<typeof EmptyState> {
  if (state.kind === 'denied') {
    return {
      icon: 'lock-closed-outline',
      title: 'Daymark can’t see your photos',
      message: 'Allow photo access in Settings to scan your library, or choose the photos yourself.',
    };
  }
  if (state.kind === 'failed') {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: 'Your photos couldn’t be read',
      message:
        'Nothing was changed. Check that Daymark has photo access and that there is free space, then try again.',
    };
  }
  if (Object.keys(state.result.skipCounts).length === 0) {
    return {
      icon: 'search-outline',
      tone: 'warning',
      title: 'No photos from those days',
      message: 'Try other dates, or add a stay for the days you remember.',
    };
  }
  return {
    icon: 'search-outline',
    tone: 'warning',
    title: 'No new days found',
    message: 'Try other dates or photos, or add a stay for the days you remember.',
  };
}

/** The final step of a scan that was refused, failed or found no day to add. */
export function BackfillNotSaved({ state, onReset, ...pickerProps }: Props): ReactNode {
  const navigation = useNavigation();
  const result = state.kind === 'empty' ? state.result : undefined;
  const hasSkippedPhotos = result !== undefined && Object.keys(result.skipCounts).length > 0;
  const footer =
    state.kind === 'denied' ? (
      <>
        <OpenSettingsButton variant="primary" />
        <Inline gap={8} align="stretch">
          <PickPhotosButton grow {...pickerProps} />
          <Button grow label="Start over" variant="secondary" onPress={onReset} />
        </Inline>
      </>
    ) : (
      <>
        <Button label="Start over" onPress={onReset} />
        <Inline gap={8} align="stretch">
          <PickPhotosButton grow {...pickerProps} />
          <Button
            grow
            label="Add a stay"
            icon="add-circle-outline"
            variant="secondary"
            onPress={() => navigation.navigate('AddStay')}
          />
        </Inline>
      </>
    );
  return (
    <BackfillFrame footer={footer}>
      <Stack role="alert" style={!hasSkippedPhotos && { flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState {...describeOutcome(state)} />
      </Stack>
      {result && <AccessBanners result={result} onReset={onReset} />}
      {hasSkippedPhotos && (
        <Section caption="Left out">
          <SkippedList skipCounts={result.skipCounts} />
        </Section>
      )}
    </BackfillFrame>
  );
}
