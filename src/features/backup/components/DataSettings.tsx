import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, RowGroup, Section } from '@/components/ui';
import { formatDay } from '@/utils/format';
import { useBackupStatus } from '../hooks/use-backup-status';

export function DataSettings(): ReactNode {
  const navigation = useNavigation();
  const { status } = useBackupStatus();
  return (
    <Section caption="Your data">
      <RowGroup>
        <Row
          icon="archive-outline"
          title="Back up"
          detail={
            status &&
            (status.lastBackupDay === null
              ? 'No backup yet'
              : `Last backup ${formatDay(status.lastBackupDay)}`)
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon="arrow-undo-outline"
          title="Restore a backup"
          detail="From this phone or another"
          onPress={() => navigation.navigate('Restore')}
        />
        <Row
          icon="download-outline"
          title="Import past travel"
          detail="Google Timeline, GPX or CSV"
          onPress={() => navigation.navigate('Import')}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </RowGroup>
    </Section>
  );
}
