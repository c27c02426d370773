import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues, UseControllerReturn } from 'react-hook-form';
import { DateField } from '@/components/ui';
import type { Day } from '@/utils/day';

interface Props<Values extends FieldValues, Name extends FieldPathByValue<Values, Day | null>> {
  label: string;
  controller: UseControllerReturn<Values, Name>;
  max: Day;
}

/** Binds a `DateField` to a form. Its error is hidden until blur or submit, as a partial date is invalid. */
export function ControlledDateField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, Day | null>,
>({ label, controller: { field, fieldState, formState }, max }: Props<Values, Name>): ReactNode {
  return (
    <DateField
      label={label}
      value={field.value}
      max={max}
      error={fieldState.isTouched || formState.isSubmitted ? fieldState.error?.message : undefined}
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
