import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner, Section } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { dayAt } from '@/utils/day';
import { formatDay, formatRange } from '@/utils/format';
import type { DataSummary, ValidatedBackup } from '../types/backup.types';
import { describeRestore, hasUserData } from '../utils/describe-restore';
import { BackupCard } from './BackupCard';
import { RowCountsCard } from './RowCountsCard';

interface Props {
  backup: ValidatedBackup;
  currentData: DataSummary;
}

/** Compares the contents of `backup` with the data that it would replace. */
export function RestorePreview({ backup, currentData }: Props): ReactNode {
  const core = useCore();
  const settings = useStore(core.settings.store);
  const { createdAt, dateRange, rowCounts } = backup;
  const isDestructive = hasUserData(currentData);
  return (
    <>
      <BackupCard
        caption="Backup made"
        pill={{ label: 'Checked', tone: 'success', icon: 'checkmark-circle' }}
        title={formatDay(dayAt(createdAt, core.clock.readZone()(createdAt)))}
        message={dateRange ? `Covers ${formatRange(dateRange)}` : 'It holds no locations or stays.'}
      />
      <Banner
        tone={isDestructive ? 'warning' : 'accent'}
        title={isDestructive ? 'This replaces what’s on this phone' : 'Ready to restore'}
        message={describeRestore(backup, { ...currentData, settings }).join('\n\n')}
      />
      <Section caption="What it holds" footnote="Your subscription and past reports stay as they are.">
        <RowCountsCard
          rowCounts={rowCounts}
          currentRowCounts={isDestructive ? currentData.rowCounts : undefined}
        />
      </Section>
    </>
  );
}
