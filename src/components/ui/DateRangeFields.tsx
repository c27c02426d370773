import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import type { Day, DayRange } from '@/utils/day';
import { ControlledDateField, DATE_FIELD_WIDTH } from './ControlledDateField';
import { FieldPair } from './FieldPair';

interface Props<Values extends DayRange> {
  control: Control<Values>;
  /** The latest date that either picker offers. */
  max: Day;
  /** The earliest date that the picker for `end` offers. */
  minEnd?: Day;
}

/** Binds a form's `start` and `end` to two date fields. Changing `start` revalidates `end`. */
export function DateRangeFields<Values extends DayRange>({ control, max, minEnd }: Props<Values>): ReactNode {
  const startName = 'start' as Path<Values>;
  const endName = 'end' as Path<Values>;
  return (
    <FieldPair
      minWidth={DATE_FIELD_WIDTH}
      first={
        <ControlledDateField
          control={control}
          name={startName}
          rules={{ deps: endName }}
          label="First day"
          max={max}
        />
      }
      second={
        <ControlledDateField control={control} name={endName} label="Last day" min={minEnd} max={max} />
      }
    />
  );
}
