import type { ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import type { Day } from '@/utils/day';
import { DateField } from './DateField';

/** Fits "May 28, 2025" and the calendar button. */
export const DATE_FIELD_WIDTH = 168;

interface Props<Values extends FieldValues> extends UseControllerProps<Values> {
  label: string;
  hint?: string;
  min?: Day;
  max?: Day;
}

/** Binds a `DateField` to a form. An empty or newly edited field hides its error until blur or submit. */
export function ControlledDateField<Values extends FieldValues>({
  label,
  hint,
  min,
  max,
  ...controller
}: Props<Values>): ReactNode {
  const { field, fieldState, formState } = useController(controller);
  const hasDefaultValue = !fieldState.isDirty && Number.isInteger(field.value);
  const showsError = fieldState.isTouched || formState.isSubmitted || hasDefaultValue;
  return (
    <DateField
      label={label}
      hint={hint}
      min={min}
      max={max}
      value={field.value}
      error={showsError ? fieldState.error?.message : undefined}
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
