import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { formatDay } from '@/utils/format';
import { useBackupStatus } from '../hooks/use-backup-status';
import { offerDismissedAtState } from '../services/backup-timestamps';

export function BackupOffer(): ReactNode {
  const navigation = useNavigation();
  const { db, clock } = useCore();
  const { today } = useLedger();
  const { status, reload } = useBackupStatus();
  const dismissOffer = useAction(() =>
    db.write((sql) => offerDismissedAtState.write(sql, clock.now())).then(reload),
  );
  if (!status?.isOfferDue) return null;
  return (
    <Banner
      tone="accent"
      icon="archive"
      title="Keep a copy of your history"
      message={
        status.lastBackupDay === null
          ? 'It’s only on this phone. A backup brings it back if the phone is lost.'
          : `Your days since ${formatDay(status.lastBackupDay, today)} are only on this phone.`
      }
    >
      <Button label="Back up" variant="secondary" grow onPress={() => navigation.navigate('Backup')} />
      <Button label="Ask in a month" variant="link" grow onPress={() => dismissOffer.run()} />
    </Banner>
  );
}
