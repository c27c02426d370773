import { useState, type ReactNode } from 'react';
import { useServices } from '@/providers/services.context';
import { todayOn } from '@/services/clock/clock.types';
import { makeStyles } from '@/theme/use-theme';
import { partsOf, type Day } from '@/utils/day';
import { formatLongDay, monthName } from '@/utils/format';
import { monthOf } from '@/utils/month';
import { Inline, Stack } from './Layout';
import { MonthGrid, Pager } from './MonthGrid';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: Day | undefined;
  /** Selects the month that opens while `value` is undefined. Defaults to today. */
  initialDay?: Day;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** A calendar to pick one date from, shown for as long as it is rendered. */
export function DatePicker({
  label,
  value,
  initialDay,
  min = -Infinity,
  max = Infinity,
  onPick,
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  const today = todayOn(useServices().clock);
  // Written as comparisons, so that a bound which is still being typed (NaN) bounds nothing.
  const allowed = (day: Day): Day => (day < min ? min : day > max ? max : day);
  const [month, setMonth] = useState(monthOf(allowed(value ?? initialDay ?? today)));
  const shifted = (months: number): typeof month => monthOf(allowed(monthOf(month.start, months).start));
  const parts = partsOf(month.start);
  const ends = { hasPrevious: !(month.start <= min), hasNext: !(month.end >= max) };

  function renderDay(day: Day): ReactNode {
    return (
      <Touchable
        aria-label={`${formatLongDay(day)}${day === value ? ', selected' : ''}`}
        disabled={day !== allowed(day)}
        style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
        onPress={() => {
          onClose();
          onPick(day);
        }}
      >
        <Text variant="label" color={day === value ? 'onAccent' : 'heading'} maxFontSizeMultiplier={1.4}>
          {day - month.start + 1}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Inline gap={16} style={styles.pagers}>
        <Stack grow>
          <Pager
            title={monthName(parts.month).slice(0, 3)}
            unit="month"
            {...ends}
            onStep={(step) => setMonth(shifted(step))}
          />
        </Stack>
        <Stack grow>
          <Pager
            title={String(parts.year)}
            unit="year"
            {...ends}
            onStep={(step) => setMonth(shifted(12 * step))}
          />
        </Stack>
      </Inline>
      <Stack style={styles.sixWeeks}>
        <MonthGrid month={month} renderDay={renderDay} />
      </Stack>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pagers: { paddingVertical: 6 },
  sixWeeks: { minHeight: 6 * 46 + 24 },
  day: { height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  today: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
}));
