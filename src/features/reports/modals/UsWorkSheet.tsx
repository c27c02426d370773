import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NumberField } from '@/components/ui';
import { countryInSentence } from '@/utils/countries';
import { formatRange } from '@/utils/format';
import type { SaveAnswers } from '../hooks/use-filing';
import type { UsVisit } from '../types/filing.types';
import type { UsWork } from '../types/tax.types';
import { createWorkSchema } from '../utils/tax-schemas';
import { findPreviousWork, upsertWork } from '../utils/visits';
import { AnswerSheet } from './AnswerSheet';

interface Props {
  visit: UsVisit;
  usWork: readonly UsWork[];
  onSave: SaveAnswers;
  onClose: () => void;
}

/** Edits the business days and income of one US visit. */
export function UsWorkSheet({ visit, usWork, onSave, onClose }: Props): ReactNode {
  const previousWork = findPreviousWork(usWork, visit);
  const form = useForm({
    resolver: yupResolver(createWorkSchema(visit.clippedRange)),
    defaultValues: { days: previousWork?.days ?? 0, income: previousWork?.income ?? 0 },
  });
  const days = useController({ control: form.control, name: 'days', rules: { deps: 'income' } });
  const income = useController({ control: form.control, name: 'income' });
  return (
    <AnswerSheet
      caption={formatRange(visit.clippedRange)}
      title={`Work in ${countryInSentence(visit.country)}`}
      form={form}
      onSubmit={(values) => onSave({ usWork: upsertWork(usWork, visit, values) })}
      onClose={onClose}
    >
      <NumberField
        label="Business days"
        hint="The days you worked within these dates. Leave 0 for a vacation."
        selectTextOnFocus
        value={days.field.value}
        error={days.fieldState.error?.message}
        onChange={days.field.onChange}
      />
      <NumberField
        label="Income earned, in dollars"
        hint="Whole dollars earned on those days. This income can’t be excluded."
        selectTextOnFocus
        value={income.field.value}
        error={income.fieldState.error?.message}
        onChange={income.field.onChange}
      />
    </AnswerSheet>
  );
}
