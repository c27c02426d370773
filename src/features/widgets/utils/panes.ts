import { getRulePath, LINK_PREFIX } from '@/constants/links';
import type { Ledger } from '@/features/days/types/day.types';
import {
  describePresence,
  getPresenceStage,
  type PresenceStage,
} from '@/features/presence/utils/describe-presence';
import { REQUIRED_DAYS } from '@/features/presence/utils/period';
import { presenceOf } from '@/features/presence/utils/presence';
import { findLastLocatedDay } from '@/features/trips/utils/trips';
import type { VisaRule } from '@/features/visas/types/rule.types';
import type { RuleStatus } from '@/features/visas/types/status.types';
import { areaFlag } from '@/features/visas/utils/area';
import {
  describeDeadline,
  describeUnknown,
  describeUse,
  getStatusTone,
  shortStatus,
} from '@/features/visas/utils/describe-rule';
import { activeStatuses } from '@/features/visas/utils/rule-status';
import type { WidgetCount, WidgetVisa } from '@/services/widgets/widgets.types';
import type { Tone } from '@/theme/colors';
import { countryName } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatDay, plural } from '@/utils/format';

const STAGE_TONES: Record<PresenceStage, Tone> = {
  'not-started': 'accent',
  'in-progress': 'accent',
  qualified: 'success',
  closed: 'neutral',
};

/** The distance from "A" to the Unicode regional indicator A. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

const NO_RULE_PANE: WidgetVisa = {
  flag: null,
  emoji: null,
  title: 'Visa deadline',
  headline: 'No rule yet',
  detail: 'Tap to add a stay limit',
  date: null,
  usage: null,
  tone: 'neutral',
  progress: null,
  summary: 'No visa rule yet. Add a stay limit.',
  link: `${LINK_PREFIX}visas`,
};

function toFlagEmoji(code: string): string {
  return String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
}

function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter((sentence) => sentence !== null).join('. ');
}

/** Returns a warning once a whole day has passed without a country, or if the best period has closed. */
function getCountWarning(ledger: Ledger, day: Day, stage: PresenceStage): string | null {
  const lastLocatedDay = findLastLocatedDay(ledger)?.day ?? day;
  if (lastLocatedDay < day - 1) return `As of ${formatDay(lastLocatedDay, day)}`;
  const { best } = presenceOf(ledger);
  return best && stage === 'closed' ? `Ended ${formatDay(best.end, day)}` : null;
}

/** Builds the pane for `day`. `ledger` must have counted every recorded date before `day`. */
export function buildCountPane(ledger: Ledger, day: Day): WidgetCount {
  const country = findLastLocatedDay(ledger)?.primaryCountry ?? null;
  const { best, qualified } = presenceOf(ledger);
  const stage = getPresenceStage(ledger, day);
  const fullDays = best?.fullDays ?? 0;
  const title = country ? countryName(country) : 'No location yet';
  const headline = stage === 'closed' ? 'Period closed' : describePresence(ledger).headline;
  const warning = getCountWarning(ledger, day, stage);
  return {
    flag: country,
    emoji: country && toFlagEmoji(country),
    title,
    headline,
    value: String(fullDays),
    valueLabel: qualified ? 'full days' : `of ${REQUIRED_DAYS}`,
    caption: qualified ? 'abroad in 12 months' : 'full days abroad',
    warning,
    tone: STAGE_TONES[stage],
    progress: Math.min(1, fullDays / REQUIRED_DAYS),
    summary: joinSentences([title, `${plural(fullDays, 'full day')} abroad`, headline, warning]),
    link: LINK_PREFIX,
  };
}

function getDeadlineText(status: RuleStatus): Pick<WidgetVisa, 'detail' | 'date'> {
  if (status.earliestReturnDay !== null)
    return { detail: 'Wait until', date: formatDay(status.earliestReturnDay, status.today) };
  if (!status.inArea) return { detail: 'No stay in progress', date: null };
  if (status.overAtMidnight) return { detail: 'Before midnight', date: null };
  if (status.lastSafeDay === null) return { detail: 'Past your last safe day', date: null };
  return { detail: 'Last safe day', date: formatDay(status.lastSafeDay, status.today) };
}

/** Builds the pane for the nearest running deadline on `ledger.today`, or else for the most urgent rule. */
export function buildVisaPane(ledger: Ledger, rules: readonly VisaRule[]): WidgetVisa {
  const statuses = activeStatuses(ledger, rules);
  const status = statuses.find(({ inArea }) => inArea) ?? statuses[0];
  if (!status) return NO_RULE_PANE;
  const { rule } = status;
  const flag = areaFlag(rule);
  const headline = shortStatus(status);
  const usedDays = describeUse(status);
  const unknownDays = describeUnknown(status);
  return {
    flag,
    emoji: toFlagEmoji(flag),
    title: rule.name,
    headline,
    ...getDeadlineText(status),
    usage: unknownDays ? `${usedDays}\n${unknownDays}` : usedDays,
    tone: getStatusTone(status),
    progress: Math.min(1, status.used / rule.maxDays),
    summary: joinSentences([rule.name, headline, usedDays, unknownDays, describeDeadline(status)]),
    link: LINK_PREFIX + getRulePath(rule.id),
  };
}
