import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Columns, Inline, Row, RowGroup, Screen, TabHeader } from '@/components/ui';
import { BackupOffer } from '@/features/backup/components/BackupOffer';
import { ReviewCard } from '@/features/days/components/ReviewCard';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { ImportOffer } from '@/features/imports/components/ImportOffer';
import { PresenceCard } from '@/features/presence/components/PresenceCard';
import { ExtendStayCard } from '@/features/stays/components/ExtendStayCard';
import { TrackingBanner } from '@/features/tracking/components/TrackingBanner';
import { WhereCard } from '@/features/trips/components/WhereCard';
import { tripsOf } from '@/features/trips/utils/trips';
import { ActiveRules } from '@/features/visas/components/ActiveRules';
import { PresetOffer } from '@/features/visas/components/PresetOffer';
import { formatDay, plural } from '@/utils/format';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const trips = tripsOf(ledger);
  const countries = new Set(trips.map((trip) => trip.country)).size;
  return (
    <Screen wide header={<TabHeader title="Today" subtitle={formatDay(ledger.today, ledger.today)} />}>
      <Columns
        left={
          <>
            <TrackingBanner />
            <WhereCard />
            <ExtendStayCard />
            <PresenceCard onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })} />
          </>
        }
        right={
          <>
            <PresetOffer />
            <ActiveRules />
            <ReviewCard />
            <ImportOffer />
            <Inline wrap>
              <Button
                label="Add a stay"
                icon="add-circle-outline"
                variant="secondary"
                grow
                onPress={() => navigation.navigate('AddStay')}
              />
              <Button
                label="Fill from photos"
                icon="images-outline"
                variant="secondary"
                grow
                onPress={() => navigation.navigate('PhotoBackfill')}
              />
            </Inline>
            <BackupOffer />
            {trips.length > 0 && (
              <RowGroup>
                <Row
                  icon="map-outline"
                  title="Your travels"
                  detail={`${plural(trips.length, 'trip')} in ${plural(countries, 'country', 'countries')}`}
                  onPress={() => navigation.navigate('Tabs', { screen: 'Timeline' })}
                />
                <Row
                  icon="document-text-outline"
                  title="Export and file"
                  detail="Trip lists and Form 2555"
                  onPress={() => navigation.navigate('Tabs', { screen: 'Reports' })}
                />
              </RowGroup>
            )}
          </>
        }
      />
    </Screen>
  );
}
