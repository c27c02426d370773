import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import {
  BackHeader,
  Button,
  ControlledDateField,
  CountryField,
  DATE_FIELD_WIDTH,
  FieldPair,
  IconButton,
  LeaveGuard,
  Screen,
  showToast,
  Text,
  useAction,
} from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { DayRange } from '@/utils/day';
import { usePlannerService, usePlans } from '../hooks/use-planner';
import type { PlanFields } from '../types/plan.types';
import { createPlanSchema } from '../utils/plan-schema';
import { PlanPreview } from './PlanPreview';

interface Props {
  defaultValues: Partial<PlanFields>;
  /** The id of the trip to update. Omit it to create a trip. */
  planId?: string;
}

const UNSAVED_PLAN_ID = 'unsaved';

/** The screen that creates, updates or deletes a planned trip. */
export function PlanForm({ defaultValues, planId }: Props): ReactNode {
  const planner = usePlannerService();
  const { today, home } = useLedger();
  const [isDone, setDone] = useState(false);
  // Captured on mount. Otherwise a new trip would overlap its own saved copy while the screen closes.
  const [otherPlans] = useState(usePlans().filter(({ id }) => id !== planId));
  const schema = createPlanSchema(today, otherPlans);
  const { control, handleSubmit, setValue } = useForm<PlanFields>({
    mode: 'all',
    defaultValues: { country: defaultValues.country, start: defaultValues.start, end: defaultValues.end },
    resolver: yupResolver(schema),
  });
  const { isDirty } = useFormState({ control });
  const countryField = useController({ control, name: 'country' });
  const [country, start, end] = useWatch({ control, name: ['country', 'start', 'end'] });
  const plan = { id: planId ?? UNSAVED_PLAN_ID, country, start, end };

  const save = useAction(async (fields: PlanFields) => {
    await planner.save(fields, planId);
    showToast('Trip saved');
    setDone(true);
  });
  const remove = useAction(async (id: string) => {
    showToast('Trip deleted', await planner.remove(id));
    setDone(true);
  });
  const submitForm = handleSubmit((fields) => save.run(fields));

  function setDates(dates: DayRange): void {
    setValue('start', dates.start, { shouldDirty: true });
    setValue('end', dates.end, { shouldDirty: true });
  }

  return (
    <Screen
      header={
        <BackHeader title={planId ? 'Planned trip' : 'Plan a trip'}>
          {planId ? (
            <IconButton
              icon="trash-outline"
              color="danger"
              label="Delete trip"
              disabled={isDone}
              onPress={() => remove.run(planId)}
            />
          ) : null}
        </BackHeader>
      }
      footer={<Button label="Save trip" busy={save.busy || isDone} onPress={() => submitForm()} />}
    >
      <CountryField
        label="Country"
        value={country}
        suggested={[home]}
        error={countryField.fieldState.error?.message}
        onChange={countryField.field.onChange}
      />
      <FieldPair
        minWidth={DATE_FIELD_WIDTH}
        first={
          <ControlledDateField
            control={control}
            name="start"
            rules={{ deps: 'end' }}
            label="First day"
            min={today}
          />
        }
        second={
          <ControlledDateField
            control={control}
            name="end"
            rules={{ deps: 'start' }}
            label="Last day"
            min={start > today ? start : today}
          />
        }
      />
      {schema.isValidSync({ country, start, end }) ? (
        <PlanPreview plan={plan} otherPlans={otherPlans} onChangeDates={setDates} />
      ) : (
        <Text variant="detail">
          Include the days you arrive and leave. You’ll see right away whether the trip fits.
        </Text>
      )}
      <LeaveGuard unsaved={isDirty} done={isDone} />
    </Screen>
  );
}
