import type { ReactNode } from 'react';
import { ChoiceRow, RowGroup, Section } from '@/components/ui';
import { recordOn } from '@/features/days/utils/ledger';
import { countryInSentence } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatDay } from '@/utils/format';
import type { StayPlan } from '../services/stay-entry.service';
import type { TransitBox } from '../utils/transit-boxes';

interface Props {
  plan: StayPlan;
  /** The user's latest ticks, which the plan follows a moment later. */
  answers: Readonly<Record<Day, boolean>>;
  onChange: (day: Day, ticked: boolean) => void;
}

function describeBox({ day, homeDay, locked }: TransitBox, { entry, after }: StayPlan): string {
  if (locked) return 'Already marked. Open the day to change it.';
  if (homeDay === null) {
    if (day === entry.start) return 'The day you arrived';
    return day === after.today ? 'Today' : 'Your last day there';
  }
  const home = countryInSentence(recordOn(after, homeDay)?.primaryCountry ?? after.home);
  return `Likely a travel day: you were in ${home} the day ${homeDay < day ? 'before' : 'after'}.`;
}

export function TransitBoxes({ plan, answers, onChange }: Props): ReactNode {
  return (
    <Section
      caption="Travel days"
      footnote="A day with time in or over international waters doesn’t count toward 330. It still counts for visas."
    >
      <RowGroup>
        {plan.boxes.map((box) => (
          <ChoiceRow
            key={box.day}
            kind="checkbox"
            title={`In transit on ${formatDay(box.day, plan.after.today)}`}
            detail={describeBox(box, plan)}
            checked={box.locked || (answers[box.day] ?? box.ticked)}
            disabled={box.locked}
            onChange={(ticked) => onChange(box.day, ticked)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
