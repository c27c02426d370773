import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, IconButton, Inline, Screen, TabHeader } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useStays } from '@/features/stays/hooks/use-stays';
import { CountryFilter } from '@/features/trips/components/CountryFilter';
import { TripList } from '@/features/trips/components/TripList';
import { latestTrip, tripsOf } from '@/features/trips/utils/trips';
import type { CountryCode } from '@/utils/countries';

export function TimelineScreen(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { value: stays = [] } = useStays();
  const [filter, setFilter] = useState<CountryCode | null>(null);
  const [chosenId, setChosenId] = useState<string>();

  const trips = tripsOf(ledger);
  const latestMatch = trips.findLast((trip) => trip.country === filter);
  // An edit can remove a country's last trip, and the filter goes with it.
  const country = latestMatch?.country ?? null;
  const selected = trips.find((trip) => trip.id === chosenId) ?? latestMatch ?? latestTrip(ledger);
  const addStay = (): void => navigation.navigate('AddStay');

  if (!selected) {
    return (
      <Screen wide header={<TabHeader title="Timeline" />}>
        <EmptyState
          icon="map-outline"
          title="No travel recorded yet"
          message="Your trips will appear here as you travel. You can also add the ones you’ve already made."
        >
          <Button label="Add a stay" onPress={addStay} />
          <Button
            label="Import history"
            icon="download-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const tools = (
    <Inline gap={8} align="stretch" wrap>
      <CountryFilter
        value={country}
        onChange={(wanted) => {
          setFilter(wanted);
          setChosenId(undefined);
        }}
      />
      {stays.length > 0 && (
        <Button
          grow
          label="Your stays"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Stays')}
        />
      )}
    </Inline>
  );

  return (
    <Screen
      wide
      scroll={false}
      header={
        <TabHeader title="Timeline">
          <IconButton icon="add" label="Add a stay" onPress={addStay} />
        </TabHeader>
      }
    >
      <TripList
        country={country}
        selectedId={selected.id}
        header={tools}
        onSelect={(trip) => setChosenId(trip.id)}
      />
    </Screen>
  );
}
