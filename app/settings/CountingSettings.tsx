import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, RowGroup, Section } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { presenceOf } from '@/features/presence/utils/presence';
import { HomeCountryRow } from '@/features/settings/components/HomeCountryRow';
import { TimeZoneRow } from '@/features/settings/components/TimeZoneRow';
import { formatDay, plural } from '@/utils/format';

/** The settings that change the count, with the count beside them. */
export function CountingSettings(): ReactNode {
  const navigation = useNavigation();
  const { journal } = useCore();
  const ledger = useLedger();
  const { taxHomeStart } = ledger;
  const bestDays = presenceOf(ledger).best?.fullDays ?? 0;
  return (
    <Section caption="Counting" aside={`Best 12 months: ${plural(bestDays, 'day')}`}>
      <RowGroup>
        <HomeCountryRow />
        <Row
          icon="briefcase-outline"
          title="Tax home"
          detail={taxHomeStart === null ? 'No start date set' : `Abroad since ${formatDay(taxHomeStart)}`}
          onPress={() => navigation.navigate('TaxHome')}
        />
        <TimeZoneRow recount={journal.catchUp} />
      </RowGroup>
    </Section>
  );
}
