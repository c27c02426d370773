import type { ReactNode } from 'react';
import { Card, CardHeader, Pill, Stack, Text, type PillProps } from '@/components/ui';

interface Props {
  caption: string;
  pill: PillProps;
  title: string;
  message: string;
}

/** Displays the date and status of a backup. */
export function BackupCard({ caption, pill, title, message }: Props): ReactNode {
  return (
    <Card>
      <CardHeader icon="archive-outline" caption={caption}>
        <Pill {...pill} />
      </CardHeader>
      <Stack gap={2}>
        <Text variant="title">{title}</Text>
        <Text color="secondary">{message}</Text>
      </Stack>
    </Card>
  );
}
