import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Button, ControlledDateField, CountryField, Stack, Text, useAction } from '@/components/ui';
import { useSetting, useSettingsService } from '@/features/settings/hooks/use-settings';
import { settingsSchema } from '@/features/settings/utils/settings-schema';
import { HomeScene } from './scenes/HomeScene';
import { StepFrame } from './StepFrame';

const schema = settingsSchema.pick(['homeCountry', 'taxHomeStart']);

export function HomeCountryScreen(): ReactNode {
  const settings = useSettingsService();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { homeCountry: useSetting('homeCountry'), taxHomeStart: useSetting('taxHomeStart') },
    mode: 'onTouched',
  });
  const home = useWatch({ control, name: 'homeCountry' });
  const finish = useAction(handleSubmit((values) => settings.update({ ...values, onboardingDone: true })));

  return (
    <StepFrame
      step={3}
      scene={<HomeScene home={home} />}
      title="Your home country"
      actions={<Button label="Start counting" busy={finish.busy} onPress={() => finish.run()} />}
    >
      <Text variant="prose">
        Days outside it count toward 330. If you file US taxes, keep the United States, even if you live
        abroad.
      </Text>
      <Stack gap={14}>
        <Controller
          control={control}
          name="homeCountry"
          render={({ field, fieldState }) => (
            <CountryField
              label="Home country"
              hint="You can change this in Settings."
              suggested={['US']}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <ControlledDateField
          control={control}
          name="taxHomeStart"
          label="Tax home abroad since (optional)"
          hint="When your work moved abroad. Earlier days won’t count."
        />
      </Stack>
    </StepFrame>
  );
}
