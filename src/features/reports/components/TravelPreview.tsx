import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, CardHeader, GapTile, Row, RowGroup, Stats, Text } from '@/components/ui';
import { countryInSentence, countryName } from '@/utils/countries';
import { formatDay, formatRange, plural } from '@/utils/format';
import { formatAbsenceCountries, type Absence } from '../utils/absences';
import { countGapDays } from '../utils/coverage';
import { getTravelFigures, type TravelReport } from '../utils/travel-report';
import { DayCount } from './DayCount';
import { PagedRows } from './PagedRows';
import { TripRows } from './TripRows';

function formatAbsenceDates({ departureDay, returnDay }: Absence): string {
  if (departureDay !== null && returnDay !== null)
    return formatRange({ start: departureDay, end: returnDay });
  if (departureDay !== null) return `Since ${formatDay(departureDay)}`;
  return returnDay === null ? 'Your whole record' : `Until ${formatDay(returnDay)}`;
}

function describeAbsence(absence: Absence): string {
  const countries = formatAbsenceCountries(absence);
  return absence.gapDays > 0
    ? `${countries}\nIncludes ${plural(absence.gapDays, 'day')} with no record`
    : countries;
}

function renderAbsenceRow(absence: Absence): ReactNode {
  return (
    <Row
      key={String(absence.departureDay)}
      testID="report-absence"

      title={formatAbsenceDates(absence)}
      detail={describeAbsence(absence)}
      trailing={<DayCount count={absence.wholeDays} />}
    />
  );
}

/** Explains a preview that has no rows, or whose range starts before the ledger. */
function getPreviewNote({ query, trips, absences, beforeRecord }: TravelReport): string | null {
  if (trips.length === 0) return 'You have no trips on record in these dates.';
  if (query.layout === 'absences' && absences.length === 0) {
    return `Your record shows no night away from ${countryInSentence(query.baseCountry)} in these dates.`;
  }
  return (
    beforeRecord && `Your record begins on ${formatDay(beforeRecord.end + 1)}. Earlier travel isn’t in it.`
  );
}

/** Previews the export. `report` is null while the dates are invalid. */
export function TravelPreview({ report }: { report: TravelReport | null }): ReactNode {
  const navigation = useNavigation();
  if (!report) {
    return (
      <Card>
        <CardHeader caption="Preview" />
        <Text color="secondary">Enter a first and a last day to see your trips.</Text>
      </Card>
    );
  }
  const { query, trips, absences, totals } = report;
  const gapDayCount = countGapDays(report);
  const note = getPreviewNote(report);
  const isTotalClipped = report.wholeDaysAway < absences.reduce((sum, { wholeDays }) => sum + wholeDays, 0);
  return (
    <>
      <Card>
        <CardHeader caption="Preview" />
        <Stats items={getTravelFigures(report)} />
        {query.layout === 'trips' && totals.length > 0 && (
          <Text selectable>{totals.map(({ country }) => countryName(country)).join(', ')}</Text>
        )}
        {isTotalClipped && (
          <Text variant="detail">The total counts only these dates. Each absence is listed whole.</Text>
        )}
        {note && <Text variant="detail">{note}</Text>}
      </Card>
      {gapDayCount > 0 && (
        <RowGroup>
          <Row
            leading={<GapTile />}
            title={`Review ${plural(gapDayCount, 'gap day')}`}
            detail="Any travel in a gap is missing here"
            onPress={() => navigation.navigate('Review')}
          />
        </RowGroup>
      )}
      {query.layout === 'trips' && trips.length > 0 && <TripRows trips={trips} />}
      {absences.length > 0 && <PagedRows items={absences} renderRow={renderAbsenceRow} />}
    </>
  );
}
