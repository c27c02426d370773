import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Flag, Icon, Inline, Text, Touchable } from '@/components/ui';
import type { CountryCode } from '@/utils/countries';
import { makeStyles, useTheme } from '@/theme/use-theme';
import { partsOf, type Day } from '@/utils/day';
import type { DayLook } from '../utils/day-look';
import { DayTile, LOOK_ICONS } from './DayTile';

interface Props {
  day: Day;
  label: string;
  look: DayLook;
  /** Where a travel day began. */
  from: CountryCode | undefined;
  /** Where the day ended. */
  to: CountryCode | undefined;
  today: Day;
  onOpen: (day: Day) => void;
}

export function DayCell({ day, label, look, from, to, today, onOpen }: Props): ReactNode {
  const styles = useStyles();
  // In the two-column `wide` layout, a cell can be as narrow as on a phone.
  const size = useTheme().layout === 'tablet' ? 26 : 22;
  const icon = LOOK_ICONS[look];
  return (
    <Touchable aria-label={label} disabled={day > today} style={styles.cell} onPress={() => onOpen(day)}>
      <DayTile look={look} style={[styles.tile, day === today && styles.today]}>
        <Inline gap={2}>
          <Text
            variant="smallStrong"
            color={look === 'blank' ? 'secondary' : 'heading'}
            maxFontSizeMultiplier={1.3}
          >
            {partsOf(day).date}
          </Text>
          {icon && to && <Icon name={icon} size={11} color="body" />}
        </Inline>
        <View style={[styles.flags, look === 'assumed' && styles.faded]}>
          {from && <Flag code={from} size={size - 1} />}
          {to && (
            <View style={from && styles.second}>
              <Flag code={to} size={from ? size - 1 : size} />
            </View>
          )}
          {!to && look !== 'blank' && (
            <Icon name={icon ?? 'help'} size={size - 2} color={icon ? 'body' : 'warning'} />
          )}
        </View>
      </DayTile>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, isTablet }) => ({
  cell: { flexGrow: 1, padding: 2 },
  tile: { flexGrow: 1, minHeight: isTablet ? 62 : 53, gap: 2, paddingTop: 4, borderRadius: 11 },
  today: { borderColor: colors.heading, borderStyle: 'solid' },
  flags: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
  faded: { opacity: 0.5 },
  second: { marginLeft: -9, borderRadius: 99, borderWidth: 1, borderColor: colors.card },
}));
