import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Columns, Divider, Pager, Stats, Text, Touchable } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { recordsIn } from '@/features/days/utils/ledger';
import { countFullDays } from '@/features/presence/utils/period';
import { makeStyles } from '@/theme/use-theme';
import { partsOf, yearRange, type DayRange } from '@/utils/day';
import { formatMonth, MONTH_NAMES } from '@/utils/format';
import { monthOf } from '@/utils/month';
import { colorCountries } from '../utils/color-countries';
import { CountryTotals } from './CountryTotals';
import { MonthHeatmap } from './MonthHeatmap';

interface Props {
  /** Any month of the year to show. */
  month: DayRange;
  onMonth: (month: DayRange) => void;
  onOpenMonth: (month: DayRange) => void;
}

export function YearView({ month, onMonth, onOpenMonth }: Props): ReactNode {
  const styles = useStyles();
  const ledger = useLedger();
  const { today } = ledger;
  const { year } = partsOf(month.start);
  const range = yearRange(year);
  const records = recordsIn(ledger, range);
  const colorOf = colorCountries(ledger, year);
  return (
    <Columns
      left={
        <Card>
          <Pager
            title={String(year)}
            unit="year"
            hasNext={range.end < today}
            onStep={(step) => onMonth(monthOf(Math.min(today, monthOf(month.start, 12 * step).start)))}
          />
          <View style={styles.months}>
            {MONTH_NAMES.map((name, index) => {
              const each = monthOf(range.start, index);
              const isCurrent = each.start <= today && today <= each.end;
              return (
                <Touchable
                  key={name}
                  aria-label={formatMonth(each.start)}
                  disabled={each.start > today}
                  style={styles.month}
                  onPress={() => onOpenMonth(each)}
                >
                  <Text variant="smallStrong" color={isCurrent ? 'accent' : 'secondary'}>
                    {name.slice(0, 3)}
                  </Text>
                  <MonthHeatmap ledger={ledger} month={each} colorOf={colorOf} />
                </Touchable>
              );
            })}
          </View>
          <Divider />
          <Stats
            items={[
              { label: 'Full days', value: countFullDays(ledger, range) },
              {
                label: ledger.home === 'US' ? 'US days' : 'Home days',
                value: records.filter((record) => record.countries.includes(ledger.home)).length,
              },
              { label: 'Gap days', value: records.filter((record) => record.isGap).length },
            ]}
          />
        </Card>
      }
      right={<CountryTotals range={range} />}
    />
  );
}

const useStyles = makeStyles(({ layout }) => ({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4, rowGap: 4 },
  month: { width: layout === 'wide' ? '33.33%' : '25%', gap: 3, paddingHorizontal: 4 },
}));
