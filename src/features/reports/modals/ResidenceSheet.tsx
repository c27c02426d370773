import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Chip,
  ChoiceRow,
  ControlledDateField,
  CountryField,
  Inline,
  RowGroup,
  Stack,
  Text,
} from '@/components/ui';
import type { SaveAnswers } from '../hooks/use-filing';
import type { ResidenceFiling } from '../types/filing.types';
import { HOUSING_KINDS } from '../types/tax.types';
import { listForeignCountries } from '../utils/filing';
import { HOUSING_NAMES } from '../utils/form-lines';
import { createResidenceSchema, type ResidenceFields } from '../utils/tax-schemas';
import { AnswerSheet } from './AnswerSheet';

interface Props {
  filing: ResidenceFiling;
  onSave: SaveAnswers;
  onClose: () => void;
}

export function ResidenceSheet({ filing: { residence, ledger, year }, onSave, onClose }: Props): ReactNode {
  const suggestedCountries = listForeignCountries(ledger, year).slice(0, 5);
  const form = useForm<ResidenceFields>({
    resolver: yupResolver(createResidenceSchema(year, ledger.today)),
    mode: 'onTouched',
    defaultValues: {
      country: residence?.country ?? suggestedCountries[0],
      start: residence?.start,
      isOngoing: !residence || residence.end === null,
      end: residence?.end ?? null,
      housing: residence?.housing,
    },
  });
  const { control } = form;
  const country = useController({ control, name: 'country' });
  const isOngoing = useController({ control, name: 'isOngoing' }).field;
  const housing = useController({ control, name: 'housing' });

  function saveResidence(values: ResidenceFields): Promise<boolean> {
    return onSave({
      residenceCountry: values.country,
      residenceStart: values.start,
      residenceEnd: values.end,
      housing: values.housing,
    });
  }

  return (
    <AnswerSheet
      caption={`Tax year ${year}`}
      title="Your residence"
      form={form}
      onSubmit={saveResidence}
      onClose={onClose}
    >
      <CountryField
        label="Country"
        value={country.field.value}
        error={country.fieldState.error?.message}
        suggested={suggestedCountries}
        onChange={country.field.onChange}
      />
      <ControlledDateField
        label="Residence began"
        control={control}
        name="start"
        rules={{ deps: 'end' }}
        max={ledger.today}
      />
      <RowGroup>
        <ChoiceRow
          kind="switch"
          title="I still live there"
          detail="The form will say “Continues”"
          checked={isOngoing.value}
          onChange={isOngoing.onChange}
        />
      </RowGroup>
      {!isOngoing.value && (
        <ControlledDateField label="Residence ended" control={control} name="end" max={ledger.today} />
      )}
      <Stack gap={6}>
        <Text variant="bodyStrong">Kind of home</Text>
        {housing.fieldState.error && (
          <Text variant="detail" color="danger" role="alert">
            {housing.fieldState.error.message}
          </Text>
        )}
        <Inline role="radiogroup" aria-label="Kind of home" gap={8} wrap>
          {HOUSING_KINDS.map((kind) => (
            <View key={kind} style={{ flexGrow: 1, flexShrink: 1 }}>
              <Chip
                label={HOUSING_NAMES[kind]}
                selected={housing.field.value === kind}
                onPress={() => housing.field.onChange(kind)}
              />
            </View>
          ))}
        </Inline>
      </Stack>
    </AnswerSheet>
  );
}
