import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import {
  BackHeader,
  Banner,
  Button,
  ChoiceRow,
  IconButton,
  LeaveGuard,
  RowGroup,
  Screen,
  Section,
  showToast,
  Stack,
  TextField,
  useAction,
} from '@/components/ui';
import { useVisasService } from '../../hooks/use-visas';
import type { RuleFields } from '../../types/rule.types';
import { areaName } from '../../utils/area';
import { describeSource } from '../../utils/describe-preset';
import { findSourcePreset } from '../../utils/preset-matching';
import { ruleSchema } from '../../utils/rule-schema';
import { AreaFields } from './AreaFields';
import { CountingFields } from './CountingFields';
import { ExemptionFields } from './ExemptionFields';
import { LimitFields } from './LimitFields';

interface Props {
  defaultValues: RuleFields;
  /** The id of the rule to update. Omit it to create a rule. */
  ruleId?: string;
}

/** The screen that creates, updates or deletes a rule. */
export function RuleForm({ defaultValues, ruleId }: Props): ReactNode {
  const navigation = useNavigation();
  const visas = useVisasService();
  const { control, handleSubmit } = useForm<RuleFields>({
    mode: 'all',
    defaultValues,
    resolver: yupResolver(ruleSchema),
  });
  const { isDirty } = useFormState({ control });
  const [presetId, zone, countryCodes] = useWatch({ control, name: ['presetId', 'zone', 'countryCodes'] });
  const name = useController({ control, name: 'name' });
  const active = useController({ control, name: 'active' });
  const preset = findSourcePreset({ presetId, zone, countryCodes });

  // Dispatched from an effect, so that LeaveGuard is disabled before the screen is removed.
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  const save = useAction(async (fields: RuleFields) => {
    await visas.save(fields, ruleId);
    showToast(ruleId ? 'Rule saved' : 'Rule added');
    setExitAction(ruleId ? StackActions.pop() : StackActions.popToTop());
  });
  const remove = useAction(async (id: string) => {
    showToast('Rule deleted', await visas.remove(id));
    setExitAction(StackActions.popToTop());
  });
  const submitForm = handleSubmit(
    (fields) => save.run(fields),
    () => showToast('Not saved yet. Check the fields marked in red.'),
  );

  return (
    <Screen
      header={
        <BackHeader title={ruleId ? 'Edit rule' : 'New rule'}>
          {ruleId ? (
            <IconButton
              icon="trash-outline"
              color="danger"
              label="Delete rule"
              disabled={exitAction !== null}
              onPress={() => remove.run(ruleId)}
            />
          ) : null}
        </BackHeader>
      }
      footer={
        <Button label="Save rule" busy={save.busy || exitAction !== null} onPress={() => submitForm()} />
      }
    >
      {preset && (
        <Banner
          tone="accent"
          title={preset.fields.name}
          message={`${preset.note} ${describeSource(preset)}`}
        />
      )}
      <AreaFields control={control} />
      <LimitFields control={control} />
      <CountingFields control={control} />
      <ExemptionFields control={control} />
      <Section caption="In the app">
        <Stack>
          <TextField
            label="Name"
            value={name.field.value}
            placeholder={areaName({ zone, countryCodes })}
            error={name.fieldState.error?.message}
            onChangeText={name.field.onChange}
          />
          <RowGroup>
            <ChoiceRow
              kind="switch"
              title="Active"
              detail="Show it on Home and check planned trips against it"
              checked={active.field.value}
              onChange={active.field.onChange}
            />
          </RowGroup>
        </Stack>
      </Section>
      <LeaveGuard unsaved={isDirty && exitAction === null} />
    </Screen>
  );
}
