import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import {
  BackHeader,
  Banner,
  Button,
  ChoiceRow,
  IconButton,
  LeaveGuard,
  Row,
  RowGroup,
  Screen,
  Segments,
  showToast,
  Stack,
  Text,
  useAction,
} from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import type { Stay, Undo } from '@/features/days/types/edit.types';
import { useAsync } from '@/hooks/use-async';
import { mayBeOngoing, planStay, saveStay, type StayChoices } from '../services/stay-entry.service';
import { removeStay } from '../services/stay.service';
import { describeKept } from '../utils/describe-change';
import { staySchema, type StayFields } from '../utils/stay-schema';
import { StayFieldset } from './StayFieldset';
import { StayPreview } from './StayPreview';
import { TransitBoxes } from './TransitBoxes';

interface Props {
  title: string;
  initial: Partial<StayFields>;
  /** The stay that is being edited. */
  saved?: Stay;
}

const ONGOING_LABEL = 'Are you still there?';
const ONGOING_OPTIONS = [
  { value: true, label: 'Still here' },
  { value: false, label: 'I left' },
];

/** The screen on which a stay is added, edited or removed. */
export function StayForm({ title, initial, saved }: Props): ReactNode {
  const core = useCore();
  const { today } = useLedger();
  const { control, handleSubmit } = useForm<StayFields>({
    mode: 'all',
    defaultValues: { country: initial.country, start: initial.start, end: initial.end },
    resolver: yupResolver(staySchema(today)),
  });
  const { isDirty } = useFormState({ control });
  const [country, startValue, endValue] = useWatch({ control, name: ['country', 'start', 'end'] });
  // An incomplete date is NaN. React Compiler compares dependencies with !==, so NaN would reload the plan forever.
  const start = Number.isNaN(startValue) ? null : startValue;
  const end = Number.isNaN(endValue) ? null : endValue;
  const [untouched] = useState<StayChoices>({
    ongoing: saved?.end === today ? saved.ongoing : true,
    replaces: saved?.replaces ?? false,
    transit: {},
  });
  const [choices, setChoices] = useState(untouched);
  const [done, setDone] = useState(false);
  const choose = (choice: Partial<StayChoices>): void => setChoices({ ...choices, ...choice });

  const {
    value: plan,
    error,
    reload,
  } = useAsync(
    useCallback(async () => {
      const fields = { country, start, end };
      return staySchema(today).isValidSync(fields) ? planStay(core, { ...fields, ...choices }, saved) : null;
    }, [core, today, country, start, end, choices, saved]),
  );

  const finish = useAction(async (message: string, change: () => Promise<Undo>) => {
    showToast(message, await change());
    setDone(true);
  });
  const submit = handleSubmit((fields) =>
    finish.run(saved ? 'Stay saved' : 'Stay added', () => saveStay(core, { ...fields, ...choices }, saved)),
  );

  return (
    <Screen
      header={
        <BackHeader title={title}>
          {saved && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label="Remove stay"
              disabled={done}
              onPress={() => finish.run('Stay removed', () => removeStay(core, saved))}
            />
          )}
        </BackHeader>
      }
      footer={<Button label="Save stay" busy={finish.busy || done} onPress={() => submit()} />}
    >
      <StayFieldset control={control} />
      {end !== null && mayBeOngoing(end, today, saved) && (
        <Stack gap={6}>
          <Text variant="bodyStrong" aria-hidden>
            {ONGOING_LABEL}
          </Text>
          <Segments
            label={ONGOING_LABEL}
            options={ONGOING_OPTIONS}
            value={choices.ongoing}
            onChange={(ongoing) => choose({ ongoing })}
          />
        </Stack>
      )}
      {error !== undefined && (
        <Banner tone="danger" title="The preview couldn’t be worked out">
          <Button label="Try again" variant="secondary" onPress={reload} />
        </Banner>
      )}
      {plan === null && (
        <RowGroup>
          <Row
            icon="eye-outline"
            title="Check before you save"
            detail="Choose a country and both dates to see what this stay changes."
          />
        </RowGroup>
      )}
      {plan && (
        <>
          <StayPreview plan={plan} />
          {(plan.entry.replaces || describeKept(plan.after, plan.entry) !== null) && (
            <RowGroup>
              <ChoiceRow
                kind="switch"
                title="Replace what’s there"
                detail="Only this stay counts between its first and last day. Nothing is deleted."
                checked={choices.replaces}
                onChange={(replaces) => choose({ replaces })}
              />
            </RowGroup>
          )}
          <TransitBoxes
            plan={plan}
            answers={choices.transit}
            onChange={(day, ticked) => choose({ transit: { ...choices.transit, [day]: ticked } })}
          />
        </>
      )}
      <LeaveGuard unsaved={isDirty || choices !== untouched} done={done} />
    </Screen>
  );
}
