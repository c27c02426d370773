import { useState, type ReactNode } from 'react';
import { Card, CardHeader, IconButton, NumberField, Stack, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { formatDay, formatWeekday, plural } from '@/utils/format';
import type { RuleStatus } from '../../types/status.types';
import { unitOf } from '../../utils/describe-rule';
import { dayCountSchema } from '../../utils/rule-schema';
import { findEarliestEntry } from '../../utils/stay-limit';

const DEFAULT_STAY_LENGTH = 30;

function EarliestEntry({ status, stayLength }: { status: RuleStatus; stayLength: number }): ReactNode {
  const ledger = useLedger();
  const { rule, today } = status;
  const entry = findEarliestEntry(ledger, rule, today, stayLength);
  if (entry === null)
    return <Text>{`This rule doesn’t allow ${plural(stayLength, unitOf(rule))} in a row.`}</Text>;
  const worstCaseEntry = findEarliestEntry(ledger, rule, today, stayLength, true);
  const worstCase =
    worstCaseEntry === null ? 'this stay doesn’t fit' : `wait until ${formatDay(worstCaseEntry, today)}`;
  return (
    <>
      <Text variant="figure">
        {entry === today ? 'You can enter today' : `From ${formatWeekday(entry, today)}`}
      </Text>
      <Text variant="detail">
        {`That stay runs through ${formatDay(entry + stayLength - 1, today)}.`}
        {worstCaseEntry !== entry && ` If your unknown days were spent there, ${worstCase}.`}
      </Text>
    </>
  );
}

/** Finds the earliest entry date for a stay length that the user enters. */
export function EarliestEntryCard({ status }: { status: RuleStatus }): ReactNode {
  const [input, setInput] = useState<number | null>(Math.min(DEFAULT_STAY_LENGTH, status.rule.maxDays));
  const stayLength = dayCountSchema.required().isValidSync(input) ? input : null;
  const unit = unitOf(status.rule);
  const changeLength = (delta: number): void => setInput(Math.max(1, (stayLength ?? 0) + delta));
  return (
    <Card testID="earliest-entry">
      <CardHeader caption="When can I go?" />
      <NumberField
        label={`Length of stay in ${unit}s`}
        value={input}
        error={stayLength === null ? 'Enter a number from 1 to 3,660.' : undefined}
        selectTextOnFocus
        onChange={setInput}
        trailing={
          <>
            <IconButton
              plain
              icon="remove"
              color="accent"
              label={`One ${unit} shorter`}
              onPress={() => changeLength(-1)}
            />
            <IconButton
              plain
              icon="add"
              color="accent"
              label={`One ${unit} longer`}
              onPress={() => changeLength(1)}
            />
          </>
        }
      />
      {stayLength !== null && (
        <Stack gap={2} aria-live="polite">
          <EarliestEntry status={status} stayLength={stayLength} />
        </Stack>
      )}
    </Card>
  );
}
