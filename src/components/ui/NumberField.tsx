import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null when empty, and NaN for text that is no whole number. */
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

function read(text: string): number | null {
  const digits = text.trim().replace(/,(?=\d{3}\b)/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A field for a whole number. */
export function NumberField({ value = null, onChange, ...field }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="numeric"
      value={Object.is(read(typed), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      {...field}
    />
  );
}
