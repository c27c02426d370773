import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChoiceRow, RowGroup, Section } from '@/components/ui';
import type { Counting, RuleFields } from '../../types/rule.types';

const COUNTING_OPTIONS: { value: Counting; title: string; detail: string }[] = [
  { value: 'presence', title: 'Any time there', detail: 'Entry and exit days count, as for visas' },
  { value: 'midnight', title: 'There at midnight', detail: 'Only nights count, as for some tax rules' },
];

export function CountingFields({ control }: { control: Control<RuleFields> }): ReactNode {
  const { field } = useController({ control, name: 'counting' });
  return (
    <Section caption="What uses a day">
      <RowGroup>
        {COUNTING_OPTIONS.map(({ value, title, detail }) => (
          <ChoiceRow
            key={value}
            kind="radio"
            title={title}
            detail={detail}
            checked={field.value === value}
            onChange={() => field.onChange(value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
