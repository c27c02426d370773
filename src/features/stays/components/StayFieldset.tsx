import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, CountryField, DateField, Inline } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { tripsOf } from '@/features/trips/utils/trips';
import type { StayFields } from '../utils/stay-schema';

const SUGGESTIONS = 5;
/** Room for "May 28, 2025" and the calendar button, at the usual text size. */
const DATE_WIDTH = 168;

/** The country and the two dates. A date's error waits until the user has left its field. */
export function StayFieldset({ control }: { control: Control<StayFields> }): ReactNode {
  const ledger = useLedger();
  const { today, home } = ledger;
  const { fontScale } = useWindowDimensions();
  const country = useController({ control, name: 'country' });
  const start = useController({ control, name: 'start', rules: { deps: 'end' } });
  const end = useController({ control, name: 'end' });
  const recent = tripsOf(ledger)
    .map((trip) => trip.country)
    .reverse();
  const firstDay =
    Number.isInteger(start.field.value) && start.field.value <= today ? start.field.value : undefined;
  const dates = [
    { label: 'First day', date: start, min: undefined },
    { label: 'Last day', date: end, min: firstDay },
  ];
  return (
    <>
      <CountryField
        label="Country"
        value={country.field.value}
        error={country.fieldState.error?.message}
        suggested={[...new Set([home, ...recent])].slice(0, SUGGESTIONS)}
        onChange={country.field.onChange}
      />
      <Inline align="flex-start" wrap>
        {dates.map(({ label, min, date: { field, fieldState, formState } }) => (
          <View key={label} style={[styles.date, { flexBasis: DATE_WIDTH * fontScale }]}>
            <DateField
              label={label}
              value={field.value}
              min={min}
              max={today}
              error={fieldState.isTouched || formState.isSubmitted ? fieldState.error?.message : undefined}
              onChange={field.onChange}
              onBlur={field.onBlur}
            />
          </View>
        ))}
      </Inline>
      <Inline gap={8} wrap>
        <Chip
          label="Until today"
          selected={end.field.value === today}
          onPress={() => end.field.onChange(today)}
        />
        {firstDay !== undefined && firstDay < today && (
          <Chip
            label="One day only"
            selected={end.field.value === firstDay}
            onPress={() => end.field.onChange(firstDay)}
          />
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexShrink: 1 },
});
