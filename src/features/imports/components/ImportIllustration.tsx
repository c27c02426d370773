import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Flag, Icon, IconTile, Inline } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';

const CALENDAR_ROWS = [
  ['PT', 'PT', 'PT', 'ES'],
  ['ES', 'TH', 'TH', 'TH'],
];

/** A file that turns into calendar days. */
export function ImportIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <Inline aria-hidden gap={12}>
      <IconTile name="document-text-outline" size={56} />
      <Icon name="arrow-forward" color="accent" />
      <Card style={styles.calendar}>
        {CALENDAR_ROWS.map((countries, rowIndex) => (
          <Inline key={rowIndex} gap={4}>
            {countries.map((country, columnIndex) => (
              <View key={columnIndex} style={styles.day}>
                <Flag code={country} size={20} />
              </View>
            ))}
          </Inline>
        ))}
      </Card>
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  calendar: { gap: 4, padding: 8, borderRadius: 16 },
  day: { padding: 5, borderRadius: 9, backgroundColor: colors.selected },
}));
