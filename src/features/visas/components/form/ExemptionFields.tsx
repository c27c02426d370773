import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import {
  Button,
  Card,
  CardHeader,
  ControlledDateField,
  DATE_FIELD_WIDTH,
  FieldPair,
  IconButton,
  Section,
  Stack,
} from '@/components/ui';
import type { DayRange } from '@/utils/day';
import type { RuleFields } from '../../types/rule.types';

/** The dates start empty, so that no day is exempt by default. The schema requires both on submit. */
const EMPTY_PERIOD = {} as DayRange;

export function ExemptionFields({ control }: { control: Control<RuleFields> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'exemptions' });
  return (
    <Section
      caption="Days that don’t count"
      footnote="Add an exempt period for time on a residence permit or a long-stay visa."
    >
      <Stack>
        <ControlledDateField
          control={control}
          name="countFrom"
          label="Start date (optional)"
          hint="Days before this date aren’t counted."
        />
        {fields.map(({ id }, index) => (
          <Card key={id}>
            <CardHeader caption={`Exempt period ${index + 1}`}>
              <IconButton
                plain
                icon="trash-outline"
                label={`Remove exempt period ${index + 1}`}
                onPress={() => remove(index)}
              />
            </CardHeader>
            <FieldPair
              minWidth={DATE_FIELD_WIDTH}
              first={
                <ControlledDateField
                  control={control}
                  name={`exemptions.${index}.start`}
                  rules={{ deps: `exemptions.${index}.end` }}
                  label="First day"
                />
              }
              second={
                <ControlledDateField control={control} name={`exemptions.${index}.end`} label="Last day" />
              }
            />
          </Card>
        ))}
        <Button
          label="Add an exempt period"
          icon="add-circle-outline"
          variant="secondary"
          onPress={() => append(EMPTY_PERIOD, { shouldFocus: false })}
        />
      </Stack>
    </Section>
  );
}
