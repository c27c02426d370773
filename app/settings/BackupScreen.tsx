import type { ReactNode } from 'react';
import { BackHeader, Screen, Section } from '@/components/ui';
import { BackupActions } from '@/features/backup/components/BackupActions';
import { LastBackupCard } from '@/features/backup/components/LastBackupCard';
import { RowCountsCard } from '@/features/backup/components/RowCountsCard';
import { useBackupStatus } from '@/features/backup/hooks/use-backup-status';
import { readDataSummary } from '@/features/backup/services/data-summary';
import { LoadStatus } from '@/features/reports/components/LoadStatus';
import { useFocusQuery } from '@/features/reports/hooks/use-focus-query';
import { formatRange } from '@/utils/format';

export function BackupScreen(): ReactNode {
  const { status, reload: reloadStatus } = useBackupStatus();
  const { value: summary, error: summaryError, reload: reloadSummary } = useFocusQuery(readDataSummary);
  return (
    <Screen header={<BackHeader title="Back up" />} footer={<BackupActions onConfirmed={reloadStatus} />}>
      {status && <LastBackupCard status={status} />}
      {!summary && <LoadStatus subject="records" error={summaryError} onRetry={reloadSummary} />}
      {summary && (
        <Section
          caption="What goes in"
          aside={summary.dateRange ? formatRange(summary.dateRange) : undefined}
          footnote="These and your settings go into one ZIP file. It isn’t encrypted, so anyone who has it can see your travels."
        >
          <RowCountsCard rowCounts={summary.rowCounts} />
        </Section>
      )}
    </Screen>
  );
}
