import { plural } from '@/utils/format';
import type { Filing } from '../types/filing.types';
import { countGapDays } from './coverage';
import { isUsVisit } from './visits';

/** Describes what is doubtful or blank in the files of `filing`; empty if nothing is. */
export function describeOmissions({ checks, visits }: Filing): string {
  const travelDayCount = checks.missingTravelDays.length + checks.possibleTravelDays.length;
  const gapDayCount = countGapDays(checks);
  const unansweredCount = visits.filter((visit) => isUsVisit(visit) && !visit.work).length;
  const sentences = [];
  if (travelDayCount > 0) {
    sentences.push(
      `${plural(travelDayCount, 'counted day')} may have been spent traveling to or from the US.`,
    );
  }
  if (gapDayCount > 0) {
    sentences.push(`With ${plural(gapDayCount, 'gap day')}, your summary will say “gaps present”.`);
  }
  if (visits.some((visit) => !visit.hasArrivalDate)) {
    sentences.push('Your first arrival date is blank, because your record begins after it.');
  }
  if (unansweredCount > 0) {
    sentences.push(`Business days and income are blank for ${plural(unansweredCount, 'US visit')}.`);
  }
  return sentences.join(' ');
}
