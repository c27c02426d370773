import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader, Flag, Inline, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { countryTotals } from '@/features/trips/utils/trips';
import { countryName } from '@/utils/countries';
import { partsOf, type DayRange } from '@/utils/day';
import { plural } from '@/utils/format';
import { colorCountries } from '../utils/color-countries';

/** The days with any presence in each country, within a month or a year. */
export function CountryTotals({ range }: { range: DayRange }): ReactNode {
  const ledger = useLedger();
  const totals = countryTotals(ledger, range);
  const colorOf = colorCountries(ledger, partsOf(range.start).year);
  const most = totals[0]?.days;
  if (!most) return null;
  return (
    <Card testID="country-totals">
      <CardHeader caption="Days by country">
        <Text variant="small">{plural(totals.length, 'country', 'countries')}</Text>
      </CardHeader>
      {totals.map(({ country, days }) => (
        <Inline
          key={country}
          gap={10}
          accessible
          role="group"
          aria-label={`${countryName(country)}: ${plural(days, 'day')}`}
        >
          <Flag code={country} size={22} />
          <Text color="heading" style={styles.name}>
            {countryName(country)}
          </Text>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * days) / most}%`, backgroundColor: colorOf(country) }]}
            />
          </View>
          <Text variant="bodyStrong" align="right" style={styles.days}>
            {days}
          </Text>
        </Inline>
      ))}
      {totals.length > 1 && <Text variant="small">A travel day counts in each country it touches.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  track: { width: '36%' },
  bar: { minWidth: 8, height: 8, borderRadius: 4 },
  days: { minWidth: 28 },
});
