import type { ReactNode } from 'react';
import { Flag, Row, RowGroup } from '@/components/ui';
import { countryName, type CountryCode } from '@/utils/countries';
import type { DayRecord } from '../types/day.types';

const GROUNDS: Record<NonNullable<DayRecord['source']>, string> = {
  background: 'Recorded by this phone',
  import: 'From an imported file',
  photo: 'From your photos',
  manual: 'Set by you',
  assumed: 'Assumed from the days around it',
};

function partPlayed(record: DayRecord, country: CountryCode): string | undefined {
  if (country === record.carriedCountry) return 'Carried over from the day before';
  if (record.countries.length === 1) return record.source ? GROUNDS[record.source] : undefined;
  return country === record.primaryCountry ? 'The day ended here' : 'Part of the day';
}

/** The countries that a day touched, in order. */
export function DayCountries({ record }: { record: DayRecord | undefined }): ReactNode {
  if (!record || record.countries.length === 0) return null;
  return (
    <RowGroup>
      {record.countries.map((country) => (
        <Row
          key={country}
          leading={<Flag code={country} />}
          title={countryName(country)}
          detail={partPlayed(record, country)}
          style={{ minHeight: 56 }}
        />
      ))}
    </RowGroup>
  );
}
