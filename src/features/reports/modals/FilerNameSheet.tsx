import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { TextField } from '@/components/ui';
import type { SaveAnswers } from '../hooks/use-filing';
import { filerSchema } from '../utils/tax-schemas';
import { AnswerSheet } from './AnswerSheet';

interface Props {
  filerName: string;
  onSave: SaveAnswers;
  onClose: () => void;
}

export function FilerNameSheet({ filerName, onSave, onClose }: Props): ReactNode {
  const form = useForm({ resolver: yupResolver(filerSchema), defaultValues: { filerName } });
  const { field, fieldState } = useController({ control: form.control, name: 'filerName' });
  return (
    <AnswerSheet title="Name on your return" form={form} onSubmit={onSave} onClose={onClose}>
      <TextField
        label="Full name"
        hint="As on your Form 1040. It is printed on your tax files."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </AnswerSheet>
  );
}
