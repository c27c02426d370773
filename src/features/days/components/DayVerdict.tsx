import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, Button } from '@/components/ui';
import type { Tone } from '@/theme/colors';
import { toIso } from '@/utils/day';
import type { DayEditor } from '../hooks/use-day-editor';
import { useLedger } from '../hooks/use-ledger';
import { CLAIM_CONDITIONS, explainDay, standingOf, type DayStanding } from '../utils/explain-day';

const VERDICTS: Record<DayStanding, { title: string; tone: Tone }> = {
  counts: { title: 'This day counts toward 330', tone: 'success' },
  'on-track': { title: 'Today is on track', tone: 'success' },
  gap: { title: 'This day is a gap', tone: 'warning' },
  'not-counted': { title: 'This day doesn’t count toward 330', tone: 'neutral' },
};

/** Whether a day counts, why, and the way to claim it where the IRS allows that. */
export function DayVerdict({ editor: { record, save, isDirty } }: { editor: DayEditor }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  if (!record)
    return (
      <Banner
        tone="neutral"
        title="Nothing is recorded"
        message="This date lies before your history begins."
      />
    );
  const claim = record.reason !== 'claimed' && record.day < ledger.today ? record.claim : null;
  const why = explainDay(ledger, record);
  if (record.isGap) {
    return (
      <Banner {...VERDICTS.gap} message={why}>
        <Button
          label="Fill this gap"
          variant="secondary"
          grow
          disabled={isDirty}
          onPress={() => navigation.dispatch(StackActions.replace('Review', { date: toIso(record.day) }))}
        />
      </Banner>
    );
  }
  return (
    <Banner
      {...VERDICTS[standingOf(ledger, record)]}
      message={claim ? `${why} ${CLAIM_CONDITIONS[claim]}` : why}
    >
      {claim && (
        <Button
          label="Count this day"
          variant="secondary"
          grow
          disabled={isDirty}
          onPress={() => save.run({ claimed: true })}
        />
      )}
    </Banner>
  );
}
