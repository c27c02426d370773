import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Flag, GapTile, Inline, Stack, Text } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';
import { WEEKDAY_NAMES } from '@/utils/format';
import { Scene, SceneCard } from './Scene';

const WEEK_COUNTRIES = ['PT', 'PT', 'ES', 'ES', 'ES', 'FR', 'FR'];
const CELL_SIZE = 37;

function Week({ title, top, missedDays }: { title: string; top: number; missedDays: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <SceneCard style={{ top, left: 18, right: 18, padding: 14 }}>
      <Inline spread>
        <Text variant="label" allowFontScaling={false}>
          {title}
        </Text>
        <Text
          variant="smallStrong"
          color={missedDays.length > 0 ? 'warning' : 'success'}
          allowFontScaling={false}
        >
          {missedDays.length > 0 ? `${missedDays.length} days missed` : 'Every day recorded'}
        </Text>
      </Inline>
      <Inline gap={0} spread>
        {WEEK_COUNTRIES.map((country, weekday) => (
          <Stack key={weekday} gap={4} align="center">
            <Text variant="tab" allowFontScaling={false}>
              {WEEKDAY_NAMES[weekday]?.[0]}
            </Text>
            {missedDays.includes(weekday) ? (
              <GapTile size={CELL_SIZE} />
            ) : (
              <View style={styles.day}>
                <Flag code={country} size={23} />
              </View>
            )}
          </Stack>
        ))}
      </Inline>
    </SceneCard>
  );
}

/** The same week as recorded at each of the two permission levels. */
export function WeeksScene(): ReactNode {
  return (
    <Scene width={350} height={280}>
      <Week title="In the background" top={20} missedDays={[]} />
      <Week title="Only while using" top={147} missedDays={[1, 2, 3, 4, 5]} />
    </Scene>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_SIZE * 0.3,
    backgroundColor: colors.selected,
  },
}));
