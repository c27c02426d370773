import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, Inline, Stack, Text, type IconName } from '@/components/ui';
import { formatNumber } from '@/utils/format';
import type { RowCounts } from '../types/backup.types';

const CATEGORIES: Record<keyof RowCounts, { label: string; icon: IconName }> = {
  points: { label: 'Locations', icon: 'location-outline' },
  stays: { label: 'Stays', icon: 'bed-outline' },
  dayEdits: { label: 'Edited days', icon: 'create-outline' },
  rules: { label: 'Visa rules', icon: 'id-card-outline' },
  plans: { label: 'Planned trips', icon: 'airplane-outline' },
  taxAnswers: { label: 'Tax years', icon: 'document-text-outline' },
  batches: { label: 'Imports', icon: 'download-outline' },
};

interface Props {
  rowCounts: RowCounts;
  /** The counts that `rowCounts` would replace. Adds a comparison column. */
  currentRowCounts?: RowCounts;
}

export function RowCountsCard({ rowCounts, currentRowCounts }: Props): ReactNode {
  const cellProps = { align: 'right', style: styles.cell } as const;
  return (
    <Card>
      <Stack gap={9}>
        {currentRowCounts && (
          <Inline aria-hidden gap={8} style={styles.cells}>
            <Text variant="small" {...cellProps}>
              Now
            </Text>
            <Text variant="small" {...cellProps}>
              Backup
            </Text>
          </Inline>
        )}
        {(Object.keys(CATEGORIES) as (keyof RowCounts)[]).map((key, index) => {
          const { label, icon } = CATEGORIES[key];
          const count = formatNumber(rowCounts[key]);
          const currentCount = currentRowCounts && formatNumber(currentRowCounts[key]);
          const isDecrease = currentRowCounts !== undefined && rowCounts[key] < currentRowCounts[key];
          return (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <Inline
                accessible
                role="group"
                aria-label={`${label}: ${currentCount ? `${currentCount} now, ${count} in the backup` : count}`}
                gap={8}
                wrap
              >
                <Icon name={icon} size={18} color="accent" />
                <Text>{label}</Text>
                <Inline gap={8} style={styles.cells}>
                  {currentCount && (
                    <Text color="secondary" {...cellProps}>
                      {currentCount}
                    </Text>
                  )}
                  <Text variant="bodyStrong" color={isDecrease ? 'warning' : undefined} {...cellProps}>
                    {count}
                  </Text>
                </Inline>
              </Inline>
            </Fragment>
          );
        })}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { marginLeft: 'auto' },
  cell: { minWidth: 56 },
});
