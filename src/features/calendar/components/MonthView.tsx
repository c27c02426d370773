import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, Columns, GapTile, MonthGrid, Pager, Row, RowGroup, Stats } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { gapsOf, recordOn, recordsIn } from '@/features/days/utils/ledger';
import { countFullDays } from '@/features/presence/utils/period';
import { useTheme } from '@/theme/use-theme';
import { overlap, rangeLength, toIso, type Day, type DayRange } from '@/utils/day';
import { formatMonth, formatRange } from '@/utils/format';
import { monthOf } from '@/utils/month';
import { describeDay, lookOf, type DayLook } from '../utils/day-look';
import { CountryTotals } from './CountryTotals';
import { DayCell } from './DayCell';
import { Legend } from './DayTile';

export function MonthView({
  month,
  onMonth,
}: {
  month: DayRange;
  onMonth: (month: DayRange) => void;
}): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const isSmall = useTheme().layout === 'small';
  const looks = recordsIn(ledger, month).map((record) => lookOf(ledger, record));
  const count = (wanted: DayLook): number => looks.filter((look) => look === wanted).length;
  const gap = gapsOf(ledger).findLast((range) => rangeLength(overlap(range, month)) > 0);
  const open = (day: Day): void => navigation.navigate('Day', { date: toIso(day) });

  function renderDay(day: Day): ReactNode {
    const record = recordOn(ledger, day);
    const to = record?.primaryCountry ?? undefined;
    const from = record?.countries.find((country) => country !== to);
    return (
      <DayCell
        day={day}
        label={describeDay(ledger, day)}
        look={lookOf(ledger, record)}
        from={from}
        to={to}
        today={ledger.today}
        onOpen={open}
      />
    );
  }

  return (
    <Columns
      left={
        <Card style={isSmall && { marginHorizontal: -9 }}>
          <Pager
            title={formatMonth(month.start)}
            unit="month"
            hasNext={month.end < ledger.today}
            onStep={(step) => onMonth(monthOf(month.start, step))}
          />
          <MonthGrid month={month} renderDay={renderDay} />
          <Legend looks={new Set(looks)} />
        </Card>
      }
      right={
        looks.length === 0 ? (
          <RowGroup>
            <Row
              icon="add"
              title="Nothing recorded this month"
              detail="Add a stay to fill it in"
              onPress={() => navigation.navigate('AddStay', { start: toIso(month.start) })}
            />
          </RowGroup>
        ) : (
          <>
            <Card>
              <Stats
                items={[
                  {
                    label: count('assumed') > 0 ? `Full days (${count('assumed')} assumed)` : 'Full days',
                    value: countFullDays(ledger, month),
                  },
                  { label: 'Gap days', value: count('gap') },
                  { label: 'In transit', value: count('transit') },
                ]}
              />
            </Card>
            {gap && (
              <RowGroup>
                <Row
                  leading={<GapTile />}
                  title="Review gap days"
                  detail="Fill each in a tap or two"
                  onPress={() => navigation.navigate('Review', { date: toIso(gap.start) })}
                />
                <Row
                  icon="images-outline"
                  title={`Fill ${formatRange(gap, month.start)} from photos`}
                  detail="Photos never leave this phone"
                  onPress={() =>
                    navigation.navigate('PhotoBackfill', { start: toIso(gap.start), end: toIso(gap.end) })
                  }
                />
              </RowGroup>
            )}
            <CountryTotals range={month} />
          </>
        )
      }
    />
  );
}
