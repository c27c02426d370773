import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Divider,
  Flag,
  IconButton,
  IconTile,
  Inline,
  Pill,
  RowGroup,
  Section,
  Sheet,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { useSetting } from '@/features/settings/hooks/use-settings';
import { countryName } from '@/utils/countries';
import { formatTime, plural } from '@/utils/format';
import { pointKey, type DayEditor } from '../hooks/use-day-editor';
import type { Point, PointSource } from '../types/point.types';
import { explainPoint, formatPosition, SOURCE_NAMES } from '../utils/describe-point';
import { offsetOf } from '../utils/place-fix';

const SOURCE_ICONS: Record<PointSource, IconName> = {
  background: 'navigate',
  import: 'download',
  photo: 'image',
  manual: 'create',
};
const MAX_SHOWN = 4;

function PointRow({ point, editor }: { point: Point; editor: DayEditor }): ReactNode {
  const time = formatTime(point.timestamp, offsetOf(point, useSetting('timeZoneMode')));
  const note = explainPoint(point, editor.record?.asideUntil ?? null);
  const isAirborne = point.verdict === 'airborne';
  const place = point.countryCode ? `, ${countryName(point.countryCode)}` : '';
  return (
    <Inline gap={12} style={styles.point}>
      {point.countedIn && !isAirborne ? (
        <Flag code={point.countedIn} size={28} />
      ) : (
        <IconTile name={isAirborne ? 'airplane' : 'boat'} size={28} tone="neutral" />
      )}
      <Stack gap={2} grow>
        <Inline gap={4} spread wrap>
          <Stack gap={0}>
            <Text variant="label">{time}</Text>
            <Text variant="small">{formatPosition(point)}</Text>
          </Stack>
          <Pill label={SOURCE_NAMES[point.source]} icon={SOURCE_ICONS[point.source]} />
        </Inline>
        {note && (
          <Text variant="small" color="warning">
            {note}
          </Text>
        )}
      </Stack>
      <IconButton
        plain
        icon="trash-outline"
        color="secondary"
        label={`Delete the point at ${time}${place}`}
        style={styles.remove}
        onPress={() => editor.change({ deletePoints: [point] })}
      />
    </Inline>
  );
}

/** The first and last points, and those where something changed. */
function tellingPoints(points: readonly Point[]): readonly Point[] {
  if (points.length <= MAX_SHOWN) return points;
  const telling = points.filter((point, index) => {
    const before = points[index - 1];
    return (
      index === points.length - 1 || point.countedIn !== before?.countedIn || point.verdict !== before.verdict
    );
  });
  return telling.slice(0, MAX_SHOWN);
}

/** A day's points. A long list shows its telling ones, and opens in full on a sheet of its own. */
export function DayPoints({ editor }: { editor: DayEditor }): ReactNode {
  const { points } = editor;
  const [showingAll, setShowingAll] = useState(false);
  const shown = tellingPoints(points);
  const title = plural(points.length, 'point');
  if (editor.pointsFailed) {
    return (
      <Banner tone="danger" title="The day’s points couldn’t be read">
        <Button label="Try again" variant="secondary" onPress={editor.reloadPoints} />
      </Banner>
    );
  }
  if (points.length === 0) return null;
  return (
    <Section caption={title} aside="Local time">
      <RowGroup>
        {shown.map((point) => (
          <PointRow key={pointKey(point)} point={point} editor={editor} />
        ))}
        {shown.length < points.length && (
          <Button label={`Show all ${title}`} variant="link" onPress={() => setShowingAll(true)} />
        )}
      </RowGroup>
      {showingAll && (
        <Sheet title={title} caption="Local time" tall scroll={false} onClose={() => setShowingAll(false)}>
          <Card flush style={styles.list}>
            <FlashList
              data={points}
              keyExtractor={pointKey}
              ItemSeparatorComponent={Divider}
              renderItem={({ item }) => <PointRow point={item} editor={editor} />}
            />
          </Card>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  point: { paddingLeft: 16, paddingRight: 2, paddingVertical: 8 },
  remove: { marginLeft: -12 },
  list: { flex: 1 },
});
