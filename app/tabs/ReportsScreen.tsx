import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Columns, Screen, TabHeader } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { PastReports } from '@/features/reports/components/PastReports';
import { ReportCard } from '@/features/reports/components/ReportCard';
import { ReportThumbnail } from '@/features/reports/components/ReportThumbnail';
import { getTaxYears } from '@/features/reports/utils/filing';
import { usePaid } from '@/features/subscriptions/hooks/use-subscriptions';
import { tripsOf } from '@/features/trips/utils/trips';
import { plural } from '@/utils/format';

export function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const isPaid = usePaid();
  const tripCount = tripsOf(ledger).length;
  return (
    <Screen wide header={<TabHeader title="Reports" />}>
      <Columns
        left={
          <ReportCard
            caption="PDF or CSV"
            title="Trip export"
            description="Your trips or absences, for Global Entry, visa and citizenship forms."
            thumbnail={<ReportThumbnail kind="trips" />}
            summary={tripCount > 0 ? `${plural(tripCount, 'trip')} on record` : 'No trips yet'}
            badge={isPaid ? undefined : { label: 'Free', tone: 'success' }}
            onPress={() => navigation.navigate('TripExport')}
          />
        }
        right={
          <ReportCard
            caption="IRS Form 2555"
            title="Form pre-fill"
            description="Your foreign earned income exclusion, ready for an accountant."
            thumbnail={<ReportThumbnail kind="form" />}
            summary={`Tax year ${getTaxYears(ledger).defaultYear}`}
            badge={isPaid ? undefined : { label: 'Plus', tone: 'accent', icon: 'lock-closed' }}
            onPress={() => navigation.navigate('FormPrefill')}
          />
        }
      />
      <PastReports />
    </Screen>
  );
}
