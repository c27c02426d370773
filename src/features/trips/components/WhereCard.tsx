import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, Flag, IconTile, Inline, Pill, Stack, Text, type PillProps } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { standingOf, type DayStanding } from '@/features/days/utils/explain-day';
import { recordOn } from '@/features/days/utils/ledger';
import { countryName } from '@/utils/countries';
import { toIso, type Day } from '@/utils/day';
import { formatDay, formatNumber } from '@/utils/format';
import { latestTrip, type Trip } from '../utils/trips';

const TODAY: Record<DayStanding, PillProps> = {
  counts: { label: 'Counted', tone: 'success', icon: 'checkmark-circle' },
  'on-track': { label: 'On track', tone: 'success', icon: 'checkmark-circle' },
  gap: { label: 'No record today', tone: 'warning' },
  'not-counted': { label: 'Won’t count' },
};

function describeStay(trip: Trip | undefined, today: Day): string {
  if (!trip) return 'Your country will show here';
  return trip.end === today
    ? `Day ${formatNumber(trip.days)} of this stay`
    : `Last recorded ${formatDay(trip.end, today)}`;
}

/** The current country, and whether today is on its way to counting. */
export function WhereCard(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const trip = latestTrip(ledger);
  const today = recordOn(ledger, ledger.today);
  return (
    <Card testID="where" onPress={() => navigation.navigate('Day', { date: toIso(ledger.today) })}>
      <Inline>
        {trip ? <Flag code={trip.country} size={46} /> : <IconTile name="location-outline" size={46} />}
        <Inline gap={6} grow spread wrap>
          <Stack gap={0} style={{ flexShrink: 1 }}>
            <Text variant="figure">{trip ? countryName(trip.country) : 'No location yet'}</Text>
            <Text variant="detail">{describeStay(trip, ledger.today)}</Text>
          </Stack>
          {today && <Pill {...TODAY[standingOf(ledger, today)]} />}
        </Inline>
      </Inline>
    </Card>
  );
}
