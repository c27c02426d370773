import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FieldPair, NumberField, Section, Segments, Stack, Text } from '@/components/ui';
import type { RuleFields, RuleKind } from '../../types/rule.types';
import { unitOf } from '../../utils/describe-rule';
import { MonthField } from './MonthField';

const FIELD_WIDTH = 140;

const KIND_OPTIONS: { value: RuleKind; label: string }[] = [
  { value: 'rolling', label: 'Rolling' },
  { value: 'visit', label: 'Per visit' },
  { value: 'yearly', label: 'Per year' },
];

const KIND_HINTS: Record<RuleKind, string> = {
  rolling: 'Each day looks back over the window, as in 90 days in any 180.',
  visit: 'The count starts again each time you leave and come back.',
  yearly: 'The count starts again on the same date every year.',
};

export function LimitFields({ control }: { control: Control<RuleFields> }): ReactNode {
  const { field: kind } = useController({ control, name: 'kind', rules: { deps: 'maxDays' } });
  const maxDays = useController({ control, name: 'maxDays' });
  const windowDays = useController({ control, name: 'windowDays', rules: { deps: 'maxDays' } });
  const startMonth = useController({ control, name: 'yearStartMonth', rules: { deps: 'yearStartDate' } });
  const startDate = useController({ control, name: 'yearStartDate' });
  const counting = useWatch({ control, name: 'counting' });

  const renderNumberField = (
    label: string,
    { field, fieldState }: typeof maxDays | typeof windowDays | typeof startDate,
  ): ReactNode => (
    <NumberField
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      selectTextOnFocus
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  );

  return (
    <Section caption="Limit">
      <Stack>
        <Segments label="Kind of limit" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
        <Text variant="detail">{KIND_HINTS[kind.value]}</Text>
        <FieldPair
          minWidth={FIELD_WIDTH}
          first={renderNumberField(`Limit in ${unitOf({ counting })}s`, maxDays)}
          second={kind.value === 'rolling' && renderNumberField('Window in days', windowDays)}
        />
        {kind.value === 'yearly' && (
          <FieldPair
            minWidth={FIELD_WIDTH}
            first={
              <MonthField
                label="Year starts in"
                value={startMonth.field.value}
                onChange={startMonth.field.onChange}
              />
            }
            second={renderNumberField('On day', startDate)}
          />
        )}
      </Stack>
    </Section>
  );
}
