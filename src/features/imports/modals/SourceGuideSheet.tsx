import type { ReactNode } from 'react';
import { Button, Card, Inline, Sheet, Text } from '@/components/ui';
import { NumberTile } from '@/features/settings/components/NumberTile';
import { makeStyles } from '@/theme/use-theme';
import type { SourceGuide } from '../constants/source-guides';

function ExampleTable({ rows }: { rows: string[][] }): ReactNode {
  const styles = useStyles();
  return (
    <Card flush>
      {rows.map((cells, rowIndex) => (
        <Inline key={rowIndex} gap={0} style={rowIndex === 0 ? styles.headerRow : styles.bodyRow}>
          {cells.map((cell) => (
            <Text
              key={cell}
              variant={rowIndex === 0 ? 'smallStrong' : 'small'}
              maxFontSizeMultiplier={1.2}
              style={styles.cell}
            >
              {cell}
            </Text>
          ))}
        </Inline>
      ))}
    </Card>
  );
}

export function SourceGuideSheet({ guide, onClose }: { guide: SourceGuide; onClose: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Sheet
      caption="How to get your file"
      title={guide.title}
      footer={<Button label="Got it" onPress={onClose} />}
      onClose={onClose}
    >
      {guide.steps.map((step, index) => (
        <Inline key={step}>
          <NumberTile number={index + 1} />
          <Text style={styles.step}>{step}</Text>
        </Inline>
      ))}
      {guide.exampleRows && <ExampleTable rows={guide.exampleRows} />}
      <Text variant="detail">{guide.footnote}</Text>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flex: 1 },
  headerRow: { backgroundColor: colors.inset },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, paddingLeft: 12, paddingVertical: 9 },
}));
