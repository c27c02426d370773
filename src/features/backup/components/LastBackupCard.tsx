import type { ReactNode } from 'react';
import type { PillProps } from '@/components/ui';
import { formatDay } from '@/utils/format';
import type { BackupStatus } from '../utils/backup-status';
import { BackupCard } from './BackupCard';

const RECENT_PILL: PillProps = { label: 'Recent', tone: 'success', icon: 'checkmark-circle' };
const DUE_PILL: PillProps = { label: 'Due', tone: 'warning', icon: 'alert-circle' };

export function LastBackupCard({ status: { lastBackupDay, isRecent } }: { status: BackupStatus }): ReactNode {
  return (
    <BackupCard
      caption="Last backup"
      pill={isRecent ? RECENT_PILL : DUE_PILL}
      title={lastBackupDay === null ? 'None yet' : formatDay(lastBackupDay)}
      message="Your phone’s cloud backup leaves your history out. Keep a backup file somewhere other than this phone."
    />
  );
}
