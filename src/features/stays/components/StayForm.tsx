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
  RowGroup,
  Screen,
  Segments,
  showToast,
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

const WHEREABOUTS = [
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
  const [country, start, end] = useWatch({ control, name: ['country', 'start', 'end'] });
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
      {mayBeOngoing(end, today, saved) && (
        <Segments
          label="Are you still there?"
          options={WHEREABOUTS}
          value={choices.ongoing}
          onChange={(ongoing) => choose({ ongoing })}
        />
      )}
      {error !== undefined && (
        <Banner tone="danger" title="The preview couldn’t be worked out">
          <Button label="Try again" variant="secondary" onPress={reload} />
        </Banner>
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
