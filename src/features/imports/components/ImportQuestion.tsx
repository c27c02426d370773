import { useState, type ReactNode } from 'react';
import { Button, ChoiceRow, CountryField, IconTile, RowGroup, Stack } from '@/components/ui';
import { PageIntro } from '@/features/settings/components/PageIntro';
import type { Question } from '../types/import.types';
import { ImportFrame } from './ImportFrame';

interface Props {
  fileName?: string;
  question: Question;
  onSubmit: (values: string[]) => void;
  onCancel: () => void;
}

export function ImportQuestion({ fileName, question, onSubmit, onCancel }: Props): ReactNode {
  const isMultiple = question.kind === 'multiple';
  const [values, setValues] = useState(isMultiple ? question.defaultValues : []);

  function selectValue(value: string, isChecked: boolean): void {
    const otherValues = isMultiple ? values.filter((other) => other !== value) : [];
    setValues(isChecked ? [...otherValues, value] : otherValues);
  }

  return (
    <ImportFrame
      fileName={fileName}
      footer={
        <>
          <Button label="Continue" disabled={values.length === 0} onPress={() => onSubmit(values)} />
          <Button label="Cancel" variant="link" onPress={onCancel} />
        </>
      }
    >
      <PageIntro
        art={<IconTile name="help-outline" size={56} />}
        title={question.title}
        message={question.detail}
      />
      {question.kind === 'country' ? (
        <CountryField label="Country" value={values[0]} onChange={(country) => setValues([country])} />
      ) : (
        <Stack role={isMultiple ? 'group' : 'radiogroup'} aria-label={question.title}>
          <RowGroup>
            {question.choices.map(({ value, title, detail }) => (
              <ChoiceRow
                key={value}
                kind={isMultiple ? 'checkbox' : 'radio'}
                title={title}
                detail={detail}
                checked={values.includes(value)}
                onChange={(isChecked) => selectValue(value, isChecked)}
              />
            ))}
          </RowGroup>
        </Stack>
      )}
    </ImportFrame>
  );
}
