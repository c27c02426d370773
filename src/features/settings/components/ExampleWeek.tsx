import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardHeader, Flag, Icon, Inline, Pill, Stack, Text } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';

const WEEK = [
  { name: 'Mon', countries: ['US'] },
  { name: 'Tue', countries: ['US', 'PT'] },
  { name: 'Wed', countries: ['PT'] },
  { name: 'Thu', countries: ['PT', 'ES'] },
  { name: 'Fri', countries: ['ES'] },
  { name: 'Sat', countries: ['ES', 'US'] },
].map((day) => ({ ...day, isFull: !day.countries.includes('US') }));

/** A short trip, drawn as the calendar draws it, to show which of its days are full. */
export function ExampleWeek(): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <CardHeader caption="An example">
        <Pill tone="success" icon="checkmark-circle" label="3 full days" />
      </CardHeader>
      <Inline aria-hidden gap={4}>
        {WEEK.map(({ name, countries, isFull }) => (
          <Stack key={name} grow gap={6} align="center" style={[styles.day, isFull && styles.full]}>
            <Text variant="smallStrong" maxFontSizeMultiplier={1.1}>
              {name}
            </Text>
            <Inline gap={0}>
              {countries.map((code, index) => (
                <View key={code} style={index > 0 && styles.second}>
                  <Flag code={code} size={22} />
                </View>
              ))}
            </Inline>
            <Icon
              name={isFull ? 'checkmark-circle' : 'close'}
              size={18}
              color={isFull ? 'success' : 'secondary'}
            />
          </Stack>
        ))}
      </Inline>
      <Text>
        You fly from New York to Lisbon on Tuesday, take a train to Madrid on Thursday and fly home on
        Saturday. Wednesday, Thursday and Friday count toward 330. A Schengen visa rule counts all five days.
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: { paddingVertical: 8, borderRadius: 12, backgroundColor: colors.inset },
  full: { backgroundColor: colors.accentTint },
  second: { marginLeft: -8 },
}));
