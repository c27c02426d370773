import type { ReactNode } from 'react';
import { BackHeader, Screen } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { NoTravel } from '@/features/reports/components/NoTravel';
import { TripExport } from '@/features/reports/components/TripExport';
import { tripsOf } from '@/features/trips/utils/trips';

export function TripExportScreen(): ReactNode {
  const header = <BackHeader title="Trip export" />;
  if (tripsOf(useLedger()).length > 0) return <TripExport header={header} />;
  return (
    <Screen header={header}>
      <NoTravel title="No trips to export yet" />
    </Screen>
  );
}
