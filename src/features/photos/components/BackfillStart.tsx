import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Button, ChoiceRow, GapTile, RowGroup, Section, Stack } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { gapsOf } from '@/features/days/utils/ledger';
import { BatchList } from '@/features/imports/components/BatchList';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { sumRangeLengths, type Day, type DayRange } from '@/utils/day';
import { formatDay, formatRange, plural } from '@/utils/format';
import { usePhotoAccess } from '../hooks/use-photo-access';
import { createRangeSchema, getRecentRange, type ScanScope } from '../utils/scan-scope';
import { LimitedAccessBanner } from './AccessBanners';
import { BackfillFrame } from './BackfillFrame';
import { BackfillIllustration } from './BackfillIllustration';
import { PickPhotosButton, type PickerProps } from './PickPhotosButton';
import { RangeFields } from './RangeFields';

interface Props extends PickerProps {
  initialScope: ScanScope;
  onScan: (scope: ScanScope) => void;
}

/** Keeps the "Choose dates" row visible above the date fields. */
const SCROLL_MARGIN = 40;

function describeGaps(gaps: readonly DayRange[], today: Day): string {
  const dayCount = sumRangeLengths(gaps);
  const onlyGap = gaps.length === 1 ? gaps[0] : undefined;
  return onlyGap
    ? `${plural(dayCount, 'day')}, ${formatRange(onlyGap, today)}`
    : `${plural(dayCount, 'day')} in ${plural(gaps.length, 'gap')}`;
}

export function BackfillStart({ initialScope, onScan, ...pickerProps }: Props): ReactNode {
  const ledger = useLedger();
  const access = usePhotoAccess();
  const { today } = ledger;
  const gaps = gapsOf(ledger);
  const [selectedKind, setSelectedKind] = useState(initialScope.kind);
  const kind = selectedKind === 'gaps' && gaps.length === 0 ? 'recent' : selectedKind;
  const { control, handleSubmit } = useForm<DayRange>({
    resolver: yupResolver(createRangeSchema(today)),
    defaultValues: { start: initialScope.start, end: initialScope.end },
    mode: 'onTouched',
  });

  const scrollRef = useRef<ScrollView>(null);
  const sectionTop = useRef(0);
  const dateFieldsTop = useRef(0);

  function scrollToDateFields(): void {
    scrollRef.current?.scrollTo({ y: sectionTop.current + dateFieldsTop.current - SCROLL_MARGIN });
  }

  function handleDateFieldsLayout({ nativeEvent }: LayoutChangeEvent): void {
    dateFieldsTop.current = nativeEvent.layout.y;
    if (initialScope.kind !== 'custom') scrollToDateFields();
  }

  function submitScope(): void {
    if (kind === 'custom') void handleSubmit((range) => onScan({ ...range, kind }), scrollToDateFields)();
    else onScan({ ...initialScope, kind });
  }

  return (
    <BackfillFrame
      scrollRef={scrollRef}
      footer={
        <>
          <Button label="Scan my photos" icon="search-outline" onPress={submitScope} />
          <PickPhotosButton {...pickerProps} />
        </>
      }
    >
      <PageIntro
        art={<BackfillIllustration />}
        title="Fill gaps from your photos"
        message="Daymark reads only where and when each one was taken. Photos never leave this phone."
      />
      {access === 'limited' && <LimitedAccessBanner />}
      <View onLayout={({ nativeEvent }) => (sectionTop.current = nativeEvent.layout.y)}>
        <Section caption="Days to look for">
          <Stack role="radiogroup" aria-label="Days to look for">
            <RowGroup>
              {gaps.length > 0 && (
                <ChoiceRow
                  kind="radio"
                  leading={<GapTile />}
                  title="All gap days"
                  detail={describeGaps(gaps, today)}
                  checked={kind === 'gaps'}
                  onChange={() => setSelectedKind('gaps')}
                />
              )}
              <ChoiceRow
                kind="radio"
                icon="time-outline"
                title="This year and last"
                detail={`Since ${formatDay(getRecentRange(today).start)}`}
                checked={kind === 'recent'}
                onChange={() => setSelectedKind('recent')}
              />
              <ChoiceRow
                kind="radio"
                icon="calendar-outline"
                title="Choose dates"
                checked={kind === 'custom'}
                onChange={() => setSelectedKind('custom')}
              />
              {kind === 'custom' && (
                <RangeFields control={control} today={today} onLayout={handleDateFieldsLayout} />
              )}
            </RowGroup>
          </Stack>
        </Section>
      </View>
      <BatchList kind="photos" caption="Added from photos" />
    </BackfillFrame>
  );
}
