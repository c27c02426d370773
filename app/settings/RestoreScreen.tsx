import { useState, type ReactNode } from 'react';
import { BackHeader, Banner, Button, IconTile, ProgressBar, Screen } from '@/components/ui';
import { RestorePreview } from '@/features/backup/components/RestorePreview';
import { useBackupPicker } from '@/features/backup/hooks/use-backup-picker';
import { restoreBackup } from '@/features/backup/services/restore-backup';
import type { ValidatedBackup } from '@/features/backup/types/backup.types';
import { hasUserData } from '@/features/backup/utils/describe-restore';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { Steps } from '@/features/settings/components/Steps';
import { useRuntime } from '../runtime/runtime.provider';
import { useDataReplacement } from './use-data-replacement';

const STEPS = [
  { title: 'Choose your backup', detail: 'Its name starts with daymark-backup.' },
  { title: 'See what it holds', detail: 'Daymark checks every record first.' },
  { title: 'Restore it', detail: 'Nothing changes until you confirm.' },
];

export function RestoreScreen(): ReactNode {
  const runtime = useRuntime();
  const { selection, pickBackup } = useBackupPicker();
  const [progress, setProgress] = useState(0);
  const restoreAction = useDataReplacement(
    (backup: ValidatedBackup) => restoreBackup(runtime, backup, setProgress),
    {
      successMessage: 'Backup restored',
      failureMessage:
        'The backup couldn’t be restored, and nothing was changed. Check for free space, then try again.',
    },
  );
  const header = <BackHeader title="Restore a backup" />;

  if (selection.status === 'valid') {
    const { backup, currentData } = selection;
    const isDestructive = hasUserData(currentData);
    return (
      <Screen
        header={header}
        footer={
          <>
            {restoreAction.busy && <ProgressBar label="Restoring your backup" value={progress} max={1} />}
            <Button
              label={isDestructive ? 'Replace and restore' : 'Restore'}
              variant={isDestructive ? 'danger' : 'primary'}
              busy={restoreAction.busy}
              onPress={() => restoreAction.run(backup)}
            />
          </>
        }
      >
        <RestorePreview backup={backup} currentData={currentData} />
        <Button
          label="Choose another file"
          variant="secondary"
          disabled={restoreAction.busy}
          onPress={pickBackup}
        />
      </Screen>
    );
  }

  const isValidating = selection.status === 'validating';
  return (
    <Screen
      header={header}
      footer={
        <>
          {isValidating && <ProgressBar label="Checking your backup" value={selection.progress} max={1} />}
          <Button
            label={isValidating ? 'Checking your backup' : 'Choose a file'}
            icon="folder-open-outline"
            busy={isValidating}
            onPress={pickBackup}
          />
        </>
      }
    >
      {selection.status === 'invalid' ? (
        <Banner
          tone="danger"
          title="This file can’t be restored"
          message={`${selection.message} Nothing was changed.`}
        />
      ) : (
        <PageIntro
          art={<IconTile name="arrow-undo-outline" size={56} />}
          title="Bring your history back"
          message="Backups from iPhone and Android both work."
        />
      )}
      <Steps steps={STEPS} />
    </Screen>
  );
}
