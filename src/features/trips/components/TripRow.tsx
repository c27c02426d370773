import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Flag, IconButton, Inline, Stack, Text, Touchable } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';
import { countryName } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatNumber, formatRange, plural } from '@/utils/format';
import { formatRowDates } from '../utils/timeline';
import type { Trip } from '../utils/trips';

/** Above this font scale the day count moves under the dates, which leaves room for the country name. */
const LARGE_FONT_SCALE = 1.3;

interface Props {
  trip: Trip;
  today: Day;
  selected: boolean;
  onOpen: (trip: Trip) => void;
  onSelect: (trip: Trip) => void;
}

/** A trip that opens its first day, beside a button that only puts it on the map. */
export function TripRow({ trip, today, selected, onOpen, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const isLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const name = `${countryName(trip.country)}, ${formatRange(trip)}`;
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable
        testID="trip"
        aria-label={`${name}, ${plural(trip.days, 'day')}`}
        style={styles.trip}
        onPress={() => onOpen(trip)}
      >
        <Flag code={trip.country} />
        <Stack gap={1} grow>
          <Text variant="label">{countryName(trip.country)}</Text>
          <Text variant="detail">{formatRowDates(trip, today)}</Text>
          {isLargeText && <Text variant="detail">{plural(trip.days, 'day')}</Text>}
        </Stack>
        {!isLargeText && (
          <Inline gap={0} align="baseline" style={styles.days}>
            <Text variant="label" color={selected ? 'accent' : 'heading'}>
              {formatNumber(trip.days)}
            </Text>
            <Text variant="detail">{trip.days === 1 ? ' day' : ' days'}</Text>
          </Inline>
        )}
      </Touchable>
      <IconButton
        plain
        icon={selected ? 'location' : 'location-outline'}
        color={selected ? 'accent' : 'secondary'}
        label={`${selected ? 'On the map' : 'Show on the map'}: ${name}`}
        style={styles.pin}
        onPress={() => onSelect(trip)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, layout }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.selected },
  trip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.rowHeight,
    paddingLeft: sizes.cardPadding,
    paddingVertical: 10,
  },
  days: layout === 'small' || layout === 'tablet' ? { flexDirection: 'column', alignItems: 'flex-end' } : {},
  pin: { height: 'auto', width: 48 },
}));
