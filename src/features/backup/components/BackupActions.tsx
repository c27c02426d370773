import { useState, type ReactNode } from 'react';
import { Banner, Button, ProgressBar, useAction } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useServices } from '@/providers/services.context';
import { confirmBackup, shareBackup } from '../services/share-backup';

/** Creates and shares a backup, then asks whether the file was saved. */
export function BackupActions({ onConfirmed }: { onConfirmed: () => void }): ReactNode {
  const core = useCore();
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const [unconfirmedTimestamp, setUnconfirmedTimestamp] = useState<number | null>(null);
  const backupAction = useAction(async () => {
    setProgress(0);
    setUnconfirmedTimestamp(await shareBackup(core, services, setProgress));
  }, 'The backup couldn’t be made. Check that this phone has free space, then try again.');
  const confirmAction = useAction(async (createdAt: number) => {
    await confirmBackup(core, createdAt);
    setUnconfirmedTimestamp(null);
    onConfirmed();
  });

  if (unconfirmedTimestamp !== null) {
    return (
      <Banner tone="accent" icon="archive" title="Did you save the file?">
        <Button label="Not yet" variant="secondary" grow onPress={() => setUnconfirmedTimestamp(null)} />
        <Button
          label="Yes, it’s saved"
          grow
          busy={confirmAction.busy}
          onPress={() => confirmAction.run(unconfirmedTimestamp)}
        />
      </Banner>
    );
  }
  return (
    <>
      {backupAction.busy && <ProgressBar label="Making your backup" value={progress} max={1} />}
      <Button
        label={backupAction.busy ? 'Making your backup' : 'Back up now'}
        icon="share-outline"
        busy={backupAction.busy}
        onPress={() => backupAction.run()}
      />
    </>
  );
}
