import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BackHeader, Banner, Button, Row, RowGroup, Screen, Section, TextField } from '@/components/ui';
import { useBackupStatus } from '@/features/backup/hooks/use-backup-status';
import { deleteAllData } from '@/features/backup/services/delete-all';
import { useServices } from '@/providers/services.context';
import { formatDay } from '@/utils/format';
import { useRuntime } from '../runtime/runtime.provider';
import { useDataReplacement } from './use-data-replacement';

const CONFIRMATION_WORD = 'DELETE';

const DELETED_CATEGORIES = [
  { icon: 'map-outline', title: 'Your travel history', detail: 'Locations, stays, days and trips' },
  { icon: 'id-card-outline', title: 'Visa rules and plans', detail: 'With their alerts and widget data' },
  {
    icon: 'document-text-outline',
    title: 'Tax answers and reports',
    detail: 'And backups kept inside Daymark',
  },
  { icon: 'settings-outline', title: 'Your settings', detail: 'Tracking is turned off' },
] as const;

export function DeleteAllScreen(): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const services = useServices();
  const { status } = useBackupStatus();
  const [confirmationText, setConfirmationText] = useState('');
  const deleteAction = useDataReplacement(() => deleteAllData(runtime, services), {
    successMessage: 'All data deleted',
    failureMessage: 'Your data couldn’t be deleted. Try again.',
  });
  return (
    <Screen
      header={<BackHeader title="Delete all data" />}
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <Button
            label="Delete everything"
            variant="danger"
            disabled={confirmationText.trim() !== CONFIRMATION_WORD}
            busy={deleteAction.busy}
            onPress={() => deleteAction.run()}
          />
        </>
      }
    >
      <Banner
        tone="warning"
        title="This can’t be undone"
        message={
          status &&
          (status.lastBackupDay === null
            ? 'You haven’t made a backup, so this is the only copy of your history.'
            : `Your last backup was on ${formatDay(status.lastBackupDay)}. Only a copy saved outside Daymark can bring your history back.`)
        }
      >
        <Button
          label="Back up first"
          icon="archive-outline"
          variant="secondary"
          grow
          disabled={deleteAction.busy}
          onPress={() => navigation.navigate('Backup')}
        />
      </Banner>
      <Section caption="What is deleted" footnote="Your subscription and files saved elsewhere stay.">
        <RowGroup>
          {DELETED_CATEGORIES.map((row) => (
            <Row key={row.title} tone="neutral" {...row} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
