import type { ReactNode } from 'react';
import { Flag, Row } from '@/components/ui';
import type { Trip } from '@/features/trips/utils/trips';
import { countryName } from '@/utils/countries';
import { formatRange } from '@/utils/format';
import { DayCount } from './DayCount';
import { PagedRows } from './PagedRows';

export function TripRows({ trips }: { trips: readonly Trip[] }): ReactNode {
  return (
    <PagedRows
      items={trips}
      renderRow={(trip) => (
        <Row
          key={trip.id}
          testID="report-trip"
          leading={<Flag code={trip.country} />}
          title={countryName(trip.country)}
          detail={formatRange(trip)}
          trailing={<DayCount count={trip.days} />}
        />
      )}
    />
  );
}
