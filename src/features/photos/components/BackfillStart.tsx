import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Button, ChoiceRow, DateField, GapTile, Inline, RowGroup, Section, Stack } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { gapsOf } from '@/features/days/utils/ledger';
import { BatchList } from '@/features/imports/components/BatchList';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { makeStyles } from '@/theme/use-theme';
import { rangeLength, type Day, type DayRange } from '@/utils/day';
import { formatDay, formatRange, plural } from '@/utils/format';
import { usePhotoAccess } from '../hooks/use-photo-access';
import { createRangeSchema, getRecentRange, type ScanScope } from '../utils/scan-scope';
import { LimitedAccessBanner } from './AccessBanners';
import { BackfillFrame } from './BackfillFrame';
import { BackfillIllustration } from './BackfillIllustration';
import { PickPhotosButton, type PickerProps } from './PickPhotosButton';

interface Props extends PickerProps {
  initialScope: ScanScope;
  onScan: (scope: ScanScope) => void;
}

const DATE_FIELD_WIDTH = 168;
const DATE_FIELDS = [
  { name: 'start', label: 'First day' },
  { name: 'end', label: 'Last day' },
] as const;

function describeGaps(gaps: readonly DayRange[], today: Day): string {
  const dayCount = gaps.reduce((sum, gap) => sum + rangeLength(gap), 0);
  const onlyGap = gaps.length === 1 ? gaps[0] : undefined;
  return onlyGap
    ? `${plural(dayCount, 'day')}, ${formatRange(onlyGap, today)}`
    : `${plural(dayCount, 'day')} in ${plural(gaps.length, 'gap')}`;
}

export function BackfillStart({ initialScope, onScan, ...pickerProps }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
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

  function submitScope(): void {
    if (kind === 'custom') void handleSubmit((range) => onScan({ ...range, kind }))();
    else onScan({ ...initialScope, kind });
  }

  return (
    <BackfillFrame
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
              <Inline wrap align="flex-start" style={styles.dateFields}>
                {DATE_FIELDS.map(({ name, label }) => (
                  <Stack key={name} style={[styles.dateField, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}>
                    <Controller
                      control={control}
                      name={name}
                      rules={{ deps: ['end'] }}
                      render={({ field, fieldState }) => (
                        <DateField
                          label={label}
                          max={today}
                          value={field.value}
                          error={fieldState.error?.message}
                          onChange={field.onChange}
                          onBlur={field.onBlur}
                        />
                      )}
                    />
                  </Stack>
                ))}
              </Inline>
            )}
          </RowGroup>
        </Stack>
      </Section>
      <BatchList kind="photos" caption="Added from photos" />
    </BackfillFrame>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  dateFields: { padding: sizes.cardPadding },
  dateField: { flexGrow: 1, flexShrink: 1 },
}));
