import type { Ledger } from '@/features/days/types/day.types';
import { homeDayName } from '@/features/days/utils/home-words';
import { formatWeekday, plural } from '@/utils/format';
import { REQUIRED_DAYS } from './period';
import { isTodaySpoiled, presenceOf, type Presence } from './presence';

export type PresenceStage = 'not-started' | 'in-progress' | 'qualified' | 'closed';

export interface PresenceWords {
  stage: PresenceStage;
  headline: string;
  /** A sentence that `date`, when there is one, completes. */
  outlook: string;
  date: string | null;
  /** Said while the trailing year allows no home day but the best period still does. */
  allowance: string | null;
}

function outlookOf(ledger: Ledger): Pick<PresenceWords, 'outlook' | 'date'> {
  const { qualifiesOn, qualified, bestHasClosed, best } = presenceOf(ledger);
  if (qualifiesOn === null)
    return { outlook: `You have ${REQUIRED_DAYS} full days in 12 months that include today.`, date: null };
  if (qualifiesOn === ledger.today) return { outlook: 'Stay abroad and you qualify', date: 'at midnight' };
  const date = formatWeekday(qualifiesOn, ledger.today);
  if (qualified || bestHasClosed) return { outlook: 'A new period can qualify on', date };
  return {
    outlook:
      !best || isTodaySpoiled(ledger) ? 'The earliest you can qualify is' : 'Stay abroad and you qualify on',
    date,
  };
}

function allowanceOf(ledger: Ledger): string | null {
  const { spareDays, homeDaysLeft } = presenceOf(ledger);
  if (spareDays === null || homeDaysLeft > 0) return null;
  const name = homeDayName(ledger.home);
  if (spareDays === 0) return `No more ${name}s fit in these 12 months.`;
  return `${plural(spareDays, `more ${name}`)} still ${spareDays === 1 ? 'fits' : 'fit'} in these 12 months, travel days included.`;
}

function stageOf({ best, bestHasClosed, qualifiesOn }: Presence): PresenceStage {
  if (qualifiesOn === null) return 'qualified';
  if (!best) return 'not-started';
  return bestHasClosed ? 'closed' : 'in-progress';
}

export function describePresence(ledger: Ledger): PresenceWords {
  const presence = presenceOf(ledger);
  const { qualified, daysToGo } = presence;
  return {
    stage: stageOf(presence),
    headline: qualified ? 'Qualified' : `${plural(daysToGo, 'day')} to go`,
    ...outlookOf(ledger),
    allowance: allowanceOf(ledger),
  };
}
