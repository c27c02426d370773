import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Chip, CountryField, DateRangeFields, Inline } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { tripsOf } from '@/features/trips/utils/trips';
import type { StayFields } from '../utils/stay-schema';

const SUGGESTIONS = 5;

/** The country and the two dates. A date's error waits until the user has left its field. */
export function StayFieldset({ control }: { control: Control<StayFields> }): ReactNode {
  const ledger = useLedger();
  const { today, home } = ledger;
  const country = useController({ control, name: 'country' });
  const start = useWatch({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const recent = tripsOf(ledger)
    .map((trip) => trip.country)
    .reverse();
  const firstDay = Number.isInteger(start) && start <= today ? start : undefined;
  return (
    <>
      <CountryField
        label="Country"
        value={country.field.value}
        error={country.fieldState.error?.message}
        suggested={[...new Set([home, ...recent])].slice(0, SUGGESTIONS)}
        onChange={country.field.onChange}
      />
      <DateRangeFields control={control} max={today} minEnd={firstDay} />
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
