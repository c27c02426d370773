import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, CountryField, DateRangeFields, Inline, Segments } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { DayRange } from '@/utils/day';
import type { TravelQuery } from '../types/report.types';
import { listRangeShortcuts } from '../utils/travel-report';

const LAYOUT_OPTIONS = [
  { value: 'trips', label: 'Trips' },
  { value: 'absences', label: 'Absences' },
] as const;

export function TravelQueryFields({ control }: { control: Control<TravelQuery> }): ReactNode {
  const ledger = useLedger();
  const layout = useController({ control, name: 'layout' }).field;
  const baseCountry = useController({ control, name: 'baseCountry' }).field;
  const start = useController({ control, name: 'start', rules: { deps: 'end' } });
  const end = useController({ control, name: 'end' });

  function setRange(range: DayRange): void {
    start.field.onChange(range.start);
    end.field.onChange(range.end);
  }

  return (
    <>
      <Segments label="Layout" options={LAYOUT_OPTIONS} value={layout.value} onChange={layout.onChange} />
      {layout.value === 'absences' && (
        <CountryField
          label="Time away from"
          hint="One row for each time you left, as citizenship and settlement forms ask."
          value={baseCountry.value}
          suggested={[ledger.home]}
          onChange={baseCountry.onChange}
        />
      )}
      <Inline role="radiogroup" aria-label="Date shortcuts" gap={8} wrap>
        {listRangeShortcuts(ledger).map((shortcut) => (
          <View key={shortcut.label} style={styles.shortcut}>
            <Chip
              label={shortcut.label}
              selected={shortcut.start === start.field.value && shortcut.end === end.field.value}
              onPress={() => setRange(shortcut)}
            />
          </View>
        ))}
      </Inline>
      <DateRangeFields control={control} max={ledger.today} />
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexBasis: '40%' },
});
