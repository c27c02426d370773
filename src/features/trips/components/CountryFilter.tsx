import { useState, type ReactNode } from 'react';
import { Button, ChoiceRow, Flag, IconTile, RowGroup, Sheet } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { countryName, type CountryCode } from '@/utils/countries';
import { plural } from '@/utils/format';
import { countryTotals, tripsOf } from '../utils/trips';

interface Props {
  /** Null stands for every country. */
  value: CountryCode | null;
  onChange: (country: CountryCode | null) => void;
}

const ALL = 'All countries';

function VisitedCountries({ value, onChange }: Props): ReactNode {
  const ledger = useLedger();
  const trips = tripsOf(ledger);
  return (
    <RowGroup>
      <ChoiceRow
        kind="radio"
        leading={<IconTile name="earth-outline" size={34} />}
        title={ALL}
        detail={plural(trips.length, 'trip')}
        checked={value === null}
        onChange={() => onChange(null)}
      />
      {countryTotals(ledger, { start: ledger.firstDay, end: ledger.today }).map(({ country, days }) => (
        <ChoiceRow
          key={country}
          kind="radio"
          leading={<Flag code={country} />}
          title={countryName(country)}
          detail={`${plural(trips.filter((trip) => trip.country === country).length, 'trip')} · ${plural(days, 'day')}`}
          checked={value === country}
          onChange={() => onChange(country)}
        />
      ))}
    </RowGroup>
  );
}

/** Narrows the timeline to one of the countries that it holds. */
export function CountryFilter({ value, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const label = value ? countryName(value) : ALL;
  return (
    <>
      <Button
        grow
        label={label}
        aria-label={`Filter: ${label}`}
        icon="filter"
        variant={value ? 'tinted' : 'secondary'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Filter by country" onClose={() => setChoosing(false)}>
          <VisitedCountries
            value={value}
            onChange={(country) => {
              setChoosing(false);
              onChange(country);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
