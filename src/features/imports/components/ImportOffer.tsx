import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, IconTile, Inline, Stack, Text, useAction } from '@/components/ui';
import { useHistoryQuery } from '@/features/days/hooks/use-history-query';
import { useCore } from '@/features/days/hooks/use-ledger';
import { dismissImportOffer, shouldOfferImport } from '../services/import-offer';

export function ImportOffer(): ReactNode {
  const navigation = useNavigation();
  const core = useCore();
  const { value: isOffered, reload } = useHistoryQuery(shouldOfferImport);
  const dismissAction = useAction(() => dismissImportOffer(core).then(reload));

  if (!isOffered) return null;
  return (
    <Card testID="import-offer">
      <Inline>
        <IconTile name="download-outline" />
        <Stack gap={1} grow>
          <Text variant="label">Already been abroad?</Text>
          <Text variant="detail">Count those days too, from Google Timeline or a spreadsheet.</Text>
        </Stack>
      </Inline>
      <Inline gap={8} align="stretch" wrap>
        <Button grow label="Import history" variant="tinted" onPress={() => navigation.navigate('Import')} />
        <Button grow label="Skip import" variant="secondary" onPress={() => dismissAction.run()} />
      </Inline>
      <Button
        label="New phone? Restore a backup"
        variant="link"
        onPress={() => navigation.navigate('Restore')}
      />
    </Card>
  );
}
