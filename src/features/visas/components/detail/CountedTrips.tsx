import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, Flag, GapTile, IconTile, Row, RowGroup, Section } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { countryName } from '@/utils/countries';
import { rangeLength, toIso } from '@/utils/day';
import { formatRange, plural } from '@/utils/format';
import type { RuleKind } from '../../types/rule.types';
import type { RuleStatus } from '../../types/status.types';
import { isWindowIncomplete, listCountedTrips } from '../../utils/counted-trips';
import { unitOf } from '../../utils/describe-rule';
import { EarlierStayRow } from '../EarlierStayRow';

const COLLAPSED_ROW_COUNT = 6;

const EMPTY_DETAILS: Record<RuleKind, string> = {
  rolling: 'No days are used in this window',
  visit: 'Your next visit starts from day 1',
  yearly: 'No days are used this year',
};

export function CountedTrips({ status: { rule, used, today } }: { status: RuleStatus }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const [isExpanded, setExpanded] = useState(false);
  const trips = listCountedTrips(ledger, rule);
  const visibleTrips = isExpanded ? trips : trips.slice(0, COLLAPSED_ROW_COUNT);
  const hasSeveralCountries = new Set(trips.flatMap((trip) => trip.country ?? [])).size > 1;
  return (
    <Section
      caption="Trips that count"
      aside={plural(used, unitOf(rule))}
      footnote={
        hasSeveralCountries ? 'A day in two of these countries counts once, under the later one.' : undefined
      }
    >
      <RowGroup>
        {trips.length === 0 && (
          <Row
            leading={<IconTile name="map-outline" tone="neutral" size={34} />}
            title="None right now"
            detail={EMPTY_DETAILS[rule.kind]}
          />
        )}
        {visibleTrips.map((trip) => (
          <Row
            key={trip.start}
            testID="counted-trip"
            leading={trip.country ? <Flag code={trip.country} /> : <GapTile size={34} />}
            title={trip.country ? countryName(trip.country) : 'Presumed there'}
            detail={
              formatRange(trip, today) +
              (trip.country && trip.presumedDays > 0 ? ` · ${trip.presumedDays} presumed` : '')
            }
            value={plural(rangeLength(trip), unitOf(rule))}
            onPress={() => navigation.navigate('Day', { date: toIso(trip.start) })}
          />
        ))}
        {visibleTrips.length < trips.length && (
          <Button
            label={`Show ${trips.length - visibleTrips.length} more`}
            variant="link"
            onPress={() => setExpanded(true)}
          />
        )}
        {isWindowIncomplete(ledger, rule) && <EarlierStayRow />}
      </RowGroup>
    </Section>
  );
}
