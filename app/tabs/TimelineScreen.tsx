import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, EmptyState, IconButton, Inline, Screen, TabHeader } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { TripMap } from '@/features/map/components/TripMap';
import { useStays } from '@/features/stays/hooks/use-stays';
import { findStayForTrip } from '@/features/stays/utils/find-stay';
import { CountryFilter } from '@/features/trips/components/CountryFilter';
import { TripList } from '@/features/trips/components/TripList';
import { findSelectedTrip } from '@/features/trips/utils/timeline';
import { tripsOf, type Trip } from '@/features/trips/utils/trips';
import { makeStyles, useTheme } from '@/theme/use-theme';
import type { CountryCode } from '@/utils/countries';

/** The map's height on a phone, as a fraction of the window's height. */
const MAP_HEIGHT_RATIO = 0.29;

function EmptyTimeline(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Screen wide header={<TabHeader title="Timeline" />}>
      <View style={styles.empty}>
        <EmptyState
          icon="map-outline"
          title="No travel recorded yet"
          message="Your trips will appear here as you travel. You can also add the ones you’ve already made."
        >
          <Button label="Add a stay" onPress={() => navigation.navigate('AddStay')} />
          <Button
            label="Import history"
            icon="download-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </View>
    </Screen>
  );
}

export function TimelineScreen(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { isTablet } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const ledger = useLedger();
  const { value: stays = [] } = useStays();
  const [chosenCountry, setChosenCountry] = useState<CountryCode | null>(null);
  const [chosenTrip, setChosenTrip] = useState<Trip | null>(null);

  // An edit can remove the last trip to the chosen country, which clears the filter.
  const country = tripsOf(ledger).some((trip) => trip.country === chosenCountry) ? chosenCountry : null;
  const selectedTrip = findSelectedTrip(ledger, chosenTrip, country);
  if (!selectedTrip) return <EmptyTimeline />;
  const selectedStay = findStayForTrip(stays, selectedTrip);

  function changeFilter(nextCountry: CountryCode | null): void {
    setChosenCountry(nextCountry);
    setChosenTrip(null);
  }

  return (
    <Screen
      wide
      scroll={false}
      header={
        <TabHeader title="Timeline">
          <IconButton icon="add" label="Add a stay" onPress={() => navigation.navigate('AddStay')} />
        </TabHeader>
      }
    >
      <View style={styles.panes}>
        <TripMap
          trip={selectedTrip}
          style={isTablet ? styles.sideMap : { height: Math.round(windowHeight * MAP_HEIGHT_RATIO) }}
          onEdit={selectedStay && (() => navigation.navigate('EditStay', { id: selectedStay.id }))}
        />
        <View style={styles.list}>
          <TripList
            country={country}
            selectedId={selectedTrip.id}
            header={
              <Inline gap={8} align="stretch" wrap>
                <CountryFilter value={country} onChange={changeFilter} />
                {stays.length > 0 && (
                  <Button
                    grow
                    label="Your stays"
                    icon="list-outline"
                    variant="secondary"
                    onPress={() => navigation.navigate('Stays')}
                  />
                )}
              </Inline>
            }
            onSelect={setChosenTrip}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ isTablet, sizes }) => ({
  empty: { flex: 1, justifyContent: 'center', paddingBottom: 48 },
  panes: { flex: 1, flexDirection: isTablet ? 'row-reverse' : 'column', gap: sizes.gap },
  list: { flex: 1, minWidth: isTablet ? 300 : 0 },
  sideMap: { flex: 1.1, marginBottom: 24 },
}));
