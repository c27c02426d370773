import { useState, type ReactNode } from 'react';
import { useServices } from '@/providers/services.context';
import type { Day } from '@/utils/day';
import { formatDay } from '@/utils/format';
import { parseDate } from '@/utils/parse-date';
import { IconButton } from './Button';
import { DatePicker } from './DatePicker';
import { TextField, type FieldProps } from './TextField';

interface Props extends FieldProps {
  /** Null when empty, and NaN for text that is no date. `daySchema` has the message for that. */
  value: Day | null | undefined;
  /** The dates that the calendar offers. Typed dates are left to the form's schema. */
  min?: Day;
  max?: Day;
  onChange: (value: Day | null) => void;
  onBlur?: () => void;
}

/** A date that can be typed or picked. Typed text is rewritten on leaving, so the user sees how it was read. */
export function DateField({ value = null, min, max, onChange, onBlur, ...field }: Props): ReactNode {
  const { device } = useServices();
  const [typed, setTyped] = useState('');
  const [picking, setPicking] = useState(false);
  const read = (text: string): Day | null =>
    text.trim() === '' ? null : (parseDate(text, device.dateOrder()) ?? NaN);
  const day = value === null || Number.isNaN(value) ? undefined : value;
  const written = day === undefined ? '' : formatDay(day);

  function finish(): void {
    if (day !== undefined) setTyped('');
    onBlur?.();
  }

  return (
    <>
      <TextField
        {...field}
        value={Object.is(read(typed), value) ? typed : written}
        placeholder={device.dateOrder() === 'month-first' ? 'mm/dd/yyyy' : 'dd/mm/yyyy'}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        onBlur={finish}
        trailing={
          <IconButton
            plain
            icon="calendar-outline"
            color="accent"
            label={`Calendar for ${field.label}`}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <DatePicker
          label={field.label}
          value={day}
          min={min}
          max={max}
          onPick={(picked) => {
            onChange(picked);
            finish();
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
