import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconTile, Row, RowGroup, type IconName } from '@/components/ui';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'document-text-outline', title: 'Form 2555 pre-fill', detail: 'Your days, on the tax form' },
  { icon: 'notifications-outline', title: 'Visa alerts', detail: 'Warnings before a limit' },
  { icon: 'grid-outline', title: 'Home-screen widgets', detail: 'Day count and visa deadlines' },
  { icon: 'images-outline', title: 'Photo backfill', detail: 'Fill gaps from your photos' },
];

export function Benefits(): ReactNode {
  return (
    <RowGroup>
      {BENEFITS.map(({ icon, ...words }) => (
        <Row
          key={icon}
          {...words}
          leading={<IconTile name={icon} size={36} />}
          trailing={<Icon name="checkmark-circle" size={22} color="chart" />}
          style={styles.row}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 57, paddingVertical: 8 } });
