import { useState, type ReactNode } from 'react';
import { BackHeader, Button, ProgressBar, Screen, Section, useAction } from '@/components/ui';
import { LastBackupCard } from '@/features/backup/components/LastBackupCard';
import { RowCountsCard } from '@/features/backup/components/RowCountsCard';
import { useBackupStatus } from '@/features/backup/hooks/use-backup-status';
import { readDataSummary } from '@/features/backup/services/data-summary';
import { shareBackup } from '@/features/backup/services/share-backup';
import { useCore } from '@/features/days/hooks/use-ledger';
import { LoadStatus } from '@/features/reports/components/LoadStatus';
import { useFocusQuery } from '@/features/reports/hooks/use-focus-query';
import { useServices } from '@/providers/services.context';
import { formatRange } from '@/utils/format';

export function BackupScreen(): ReactNode {
  const core = useCore();
  const services = useServices();
  const { status, reload: reloadStatus } = useBackupStatus();
  const { value: summary, error: summaryError, reload: reloadSummary } = useFocusQuery(readDataSummary);
  const [progress, setProgress] = useState(0);
  const backupAction = useAction(async () => {
    setProgress(0);
    await shareBackup(core, services, setProgress);
    reloadStatus();
  }, 'The backup couldn’t be made. Check that this phone has free space, then try again.');

  return (
    <Screen
      header={<BackHeader title="Back up" />}
      footer={
        <>
          {backupAction.busy && <ProgressBar label="Making your backup" value={progress} max={1} />}
          <Button
            label={backupAction.busy ? 'Making your backup' : 'Back up now'}
            icon="share-outline"
            busy={backupAction.busy}
            onPress={() => backupAction.run()}
          />
        </>
      }
    >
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
