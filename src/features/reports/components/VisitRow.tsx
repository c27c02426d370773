import type { ReactNode } from 'react';
import { Flag, Icon, IconTile, Row } from '@/components/ui';
import { formatDay, formatRange, plural } from '@/utils/format';
import type { UsVisit, Visit } from '../types/filing.types';
import { DISPLAY_FORMAT } from '../utils/form-lines';
import { getVisitName, isUsVisit } from '../utils/visits';
import { DayCount } from './DayCount';

function describeWork({ work }: UsVisit): string {
  if (!work) return 'Add business days and income';
  if (work.days === 0) return 'No business days';
  return `${plural(work.days, 'business day')} · ${DISPLAY_FORMAT.formatDollars(work.income)}`;
}

function formatVisitDates(visit: Visit): string {
  if (visit.hasArrivalDate) return visit.isOngoing ? `Since ${formatDay(visit.start)}` : formatRange(visit);
  return visit.isOngoing ? 'Since before your record begins' : `Until ${formatDay(visit.end)}`;
}

export function VisitRow({
  visit,
  onEditWork,
}: {
  visit: Visit;
  onEditWork: (visit: UsVisit) => void;
}): ReactNode {
  const dates = formatVisitDates(visit);
  const title = getVisitName(visit);
  const leading = visit.country ? <Flag code={visit.country} /> : <IconTile name="boat-outline" size={34} />;
  if (!isUsVisit(visit)) {
    return (
      <Row
        testID="visit"
        leading={leading}
        title={title}
        detail={dates}
        trailing={<DayCount count={visit.foreignDays} />}
      />
    );
  }
  return (
    <Row
      testID="visit"
      leading={leading}
      title={title}
      detail={`${dates}\n${describeWork(visit)}`}
      trailing={!visit.work && <Icon name="alert-circle" color="warning" />}
      onPress={() => onEditWork(visit)}
    />
  );
}
