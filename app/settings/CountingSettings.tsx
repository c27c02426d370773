import type { ReactNode } from 'react';
import { RowGroup, Section } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { presenceOf } from '@/features/presence/utils/presence';
import { HomeCountryRow } from '@/features/settings/components/HomeCountryRow';
import { TaxHomeRow } from '@/features/settings/components/TaxHomeRow';
import { TimeZoneRow } from '@/features/settings/components/TimeZoneRow';
import { plural } from '@/utils/format';

/** The settings that change the count, with the count beside them. */
export function CountingSettings(): ReactNode {
  const { journal } = useCore();
  const ledger = useLedger();
  const bestDays = presenceOf(ledger).best?.fullDays ?? 0;
  return (
    <Section caption="Counting" aside={`Best 12 months: ${plural(bestDays, 'day')}`}>
      <RowGroup>
        <HomeCountryRow />
        <TaxHomeRow />
        <TimeZoneRow recount={journal.catchUp} />
      </RowGroup>
    </Section>
  );
}
