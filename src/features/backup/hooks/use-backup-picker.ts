import { useState } from 'react';
import { useAction } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useServices } from '@/providers/services.context';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import { messageOf } from '@/utils/errors';
import { readDataSummary } from '../services/data-summary';
import { validateBackup } from '../services/validate-backup';
import type { DataSummary, ValidatedBackup } from '../types/backup.types';

type BackupSelection =
  | { status: 'none' }
  | { status: 'validating'; progress: number }
  | { status: 'invalid'; message: string }
  | { status: 'valid'; backup: ValidatedBackup; currentData: DataSummary };

/** Opens the file picker and validates the selected file as a backup. */
export function useBackupPicker(): { selection: BackupSelection; pickBackup: () => void } {
  const { db, clock } = useCore();
  const { filePicker } = useServices();
  const [selection, setSelection] = useState<BackupSelection>({ status: 'none' });

  function renderProgress(progress: number): Promise<void> {
    setSelection({ status: 'validating', progress });
    // React Native runs JSZip's `setImmediate` callbacks as microtasks, so only a timer lets React render.
    return new Promise((resolve) => setTimeout(resolve));
  }

  async function validateFile(file: PickedFile): Promise<void> {
    await renderProgress(0);
    const backup = await validateBackup(file, clock.now(), renderProgress);
    setSelection({ status: 'valid', backup, currentData: await db.read(readDataSummary) });
  }

  const pickAction = useAction(async () => {
    const [file] = await filePicker.pick();
    if (!file) return;
    await validateFile(file).catch((error: unknown) => {
      const message = messageOf(error, 'It couldn’t be read. Save it on this phone, then choose it again.');
      setSelection({ status: 'invalid', message });
    });
  }, 'That file couldn’t be opened. Try again.');

  return { selection, pickBackup: () => void pickAction.run() };
}
