import type { ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { DateField } from '@/components/ui';
import type { Day } from '@/utils/day';

/** Fits "May 28, 2025" and the calendar button. */
export const DATE_FIELD_WIDTH = 168;

interface Props<Values extends FieldValues> extends UseControllerProps<Values> {
  label: string;
  hint?: string;
  min?: Day;
}

/** Binds a `DateField` to a form. The error is hidden until blur or submit, since partial input is invalid. */
export function ControlledDateField<Values extends FieldValues>({
  label,
  hint,
  min,
  ...controller
}: Props<Values>): ReactNode {
  const { field, fieldState, formState } = useController(controller);
  return (
    <DateField
      label={label}
      hint={hint}
      min={min}
      value={field.value}
      error={fieldState.isTouched || formState.isSubmitted ? fieldState.error?.message : undefined}
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
