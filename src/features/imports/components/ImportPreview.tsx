import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, ChoiceRow, Flag, Row, RowGroup, Section } from '@/components/ui';
import type { Trip } from '@/features/trips/utils/trips';
import { countryInSentence, countryName } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatDay, formatNumber, formatRange, plural } from '@/utils/format';
import type { ImportPlan, ImportReview } from '../types/import.types';
import { findChangedTrips } from '../utils/changed-trips';
import { BatchSummary } from './BatchSummary';
import { DiagnosticLists } from './DiagnosticLists';
import { ImportFrame } from './ImportFrame';
import { TruncatedList } from './TruncatedList';

interface Props {
  fileName?: string;
  review: ImportReview;
  onSave: (plan: ImportPlan) => void;
  onCancel: () => void;
}

const MAX_LISTED_DAYS = 3;

function formatTravelDays(days: readonly Day[]): string {
  const listedDays = days.slice(0, MAX_LISTED_DAYS).map((day) => formatDay(day));
  const remainingCount = days.length - listedDays.length;
  return listedDays.join(' · ') + (remainingCount > 0 ? ` and ${formatNumber(remainingCount)} more` : '');
}

function renderTrip(trip: Trip): ReactElement {
  return (
    <Row
      testID="imported-trip"
      leading={<Flag code={trip.country} />}
      title={countryName(trip.country)}
      detail={formatRange(trip)}
      value={plural(trip.days, 'day')}
    />
  );
}

export function ImportPreview({ fileName, review, onSave, onCancel }: Props): ReactNode {
  const { travelDays, skipped, warnings } = review;
  const [marksTravelDays, setMarksTravelDays] = useState(true);
  const plan = marksTravelDays ? review.plan : review.unmarkedPlan;
  return (
    <ImportFrame
      fileName={fileName}
      footer={
        <>
          <Button label="Add to my history" onPress={() => onSave(plan)} />
          <Button label="Cancel" variant="link" onPress={onCancel} />
        </>
      }
    >
      <BatchSummary preview={plan.preview} />
      <DiagnosticLists skipped={skipped} warnings={warnings} />
      {travelDays.length > 0 && (
        <Section
          caption="Travel days"
          footnote={`A day on which you left or returned to ${countryInSentence(plan.preview.after.home)} doesn’t count toward 330. It still counts for visas.`}
        >
          <RowGroup>
            <ChoiceRow
              kind="switch"
              title={`Mark ${plural(travelDays.length, 'day')} in transit`}
              detail={formatTravelDays(travelDays)}
              checked={marksTravelDays}
              onChange={setMarksTravelDays}
            />
          </RowGroup>
        </Section>
      )}
      <TruncatedList caption="Trips" items={findChangedTrips(plan.preview)} renderRow={renderTrip} />
    </ImportFrame>
  );
}
