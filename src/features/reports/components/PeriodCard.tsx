import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, Card, CardHeader, DateField, Divider, Inline, Pill, Stats, Text } from '@/components/ui';
import type { Day } from '@/utils/day';
import { formatRange } from '@/utils/format';
import type { SaveAnswers } from '../hooks/use-filing';
import type { PresenceFiling } from '../types/filing.types';
import { buildDayChart } from '../utils/day-chart';
import { explainFiling, getFilingFigures, getTestResult } from '../utils/describe-filing';
import { createPeriodSchema, getPeriodStartRange } from '../utils/tax-schemas';
import { PeriodChart } from './PeriodChart';

interface Props {
  filing: PresenceFiling;
  onSave: SaveAnswers;
}

/** Edits the period's start date. Each valid value is saved immediately. */
function PeriodControls({ filing: { year, period, proposedPeriod }, onSave }: Props): ReactNode {
  const schema = createPeriodSchema(year);
  const startRange = getPeriodStartRange(year);
  const { control } = useForm({
    resolver: yupResolver(schema),
    mode: 'onTouched',
    values: { start: period.start },
  });
  const { field, fieldState } = useController({ control, name: 'start' });

  function setStart(start: Day | null): void {
    field.onChange(start);
    if (!schema.isValidSync({ start })) return;
    // Null keeps following the proposal when the ledger changes.
    void onSave({ periodStart: start === proposedPeriod.start ? null : start });
  }

  return (
    <>
      <DateField
        label="Period starts"
        value={field.value}
        min={startRange.start}
        max={startRange.end}
        error={fieldState.error?.message}
        onChange={setStart}
        onBlur={field.onBlur}
      />
      <Inline gap={8} align="stretch">
        <Button
          label="A day earlier"
          variant="secondary"
          grow
          disabled={period.start <= startRange.start}
          onPress={() => setStart(period.start - 1)}
        />
        <Button
          label="A day later"
          variant="secondary"
          grow
          disabled={period.start >= startRange.end}
          onPress={() => setStart(period.start + 1)}
        />
      </Inline>
      {period.start !== proposedPeriod.start && (
        <Button
          label="Use the proposed period"
          variant="tinted"
          onPress={() => setStart(proposedPeriod.start)}
        />
      )}
    </>
  );
}

/** Line 16: the 12-month period, its figures and the reason for it. */
export function PeriodCard({ filing, onSave }: Props): ReactNode {
  return (
    <Card>
      <CardHeader icon="earth-outline" caption="12-month period">
        <Pill {...getTestResult(filing)} />
      </CardHeader>
      <Text variant="figure" testID="tax-period">
        {formatRange(filing.period)}
      </Text>
      <PeriodChart chart={buildDayChart(filing.ledger, filing.period)} />
      <Divider />
      <Stats items={getFilingFigures(filing)} />
      <Divider />
      <PeriodControls filing={filing} onSave={onSave} />
      <Text variant="detail">{explainFiling(filing)}</Text>
    </Card>
  );
}
