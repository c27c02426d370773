import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { object } from 'yup';
import {
  BackHeader,
  Button,
  Card,
  ControlledDateField,
  IconTile,
  LeaveGuard,
  Screen,
  showToast,
  useAction,
} from '@/components/ui';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { useSetting, useSettingsService } from '@/features/settings/hooks/use-settings';
import { taxHomeStartSchema } from '@/features/settings/utils/settings-schema';
import type { Day } from '@/utils/day';
import { formatDay } from '@/utils/format';

const schema = object({ start: taxHomeStartSchema });

export function TaxHomeScreen(): ReactNode {
  const settings = useSettingsService();
  const saved = useSetting('taxHomeStart');
  const [done, setDone] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { start: saved },
  });
  const { isDirty } = useFormState({ control });
  const save = useAction(async (start: Day | null) => {
    await settings.update({ taxHomeStart: start });
    setDone(true);
    if (start === saved) return;
    showToast(
      start === null ? 'Now counting every day abroad' : `Now counting from ${formatDay(start)}`,
      () => settings.update({ taxHomeStart: saved }),
    );
  });

  return (
    <Screen
      header={<BackHeader title="Tax home" />}
      footer={<Button label="Save" busy={save.busy} onPress={handleSubmit(({ start }) => save.run(start))} />}
    >
      <PageIntro
        art={<IconTile name="briefcase-outline" size={56} />}
        title="When did it move abroad?"
        message="Your tax home is where you mainly work. Days before it moved abroad don’t count toward 330."
      />
      <Card>
        <ControlledDateField
          control={control}
          name="start"
          label="Tax home abroad since"
          hint="Leave this empty to count every day abroad. Visa days are not affected."
        />
        {saved !== null && (
          <Button label="Remove the date" variant="secondary" onPress={() => save.run(null)} />
        )}
      </Card>
      <LeaveGuard unsaved={isDirty} done={done} />
    </Screen>
  );
}
