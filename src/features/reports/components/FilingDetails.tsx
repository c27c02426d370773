import type { ReactNode } from 'react';
import { Banner, Columns } from '@/components/ui';
import type { SaveAnswers } from '../hooks/use-filing';
import type { Filing } from '../types/filing.types';
import { describeProjection, EXTENSION_ADVICE } from '../utils/describe-filing';
import { hasContent } from '../utils/filing';
import { ExclusionSection } from './ExclusionSection';
import { FilerSection } from './FilerSection';
import { FindingsSection } from './FindingsSection';
import { NoTravel } from './NoTravel';
import { PeriodCard } from './PeriodCard';
import { ResidenceCard } from './ResidenceCard';
import { TripsAwaySection } from './TripsAwaySection';
import { VisitsSection } from './VisitsSection';

/** Lays out the sections of a filing in the order of the form. */
export function FilingDetails({ filing, onSave }: { filing: Filing; onSave: SaveAnswers }): ReactNode {
  // A custom period with no travel keeps its card, so that the user can move the period back.
  if (filing.test === 'presence' && !hasContent(filing) && filing.answers.periodStart === null) {
    return <NoTravel title={`No travel on record for ${filing.year}`} />;
  }
  const projection = describeProjection(filing);
  return (
    <Columns
      left={
        <>
          {filing.test === 'presence' ? (
            <PeriodCard filing={filing} onSave={onSave} />
          ) : (
            <ResidenceCard filing={filing} onSave={onSave} />
          )}
          {projection && <Banner tone="accent" icon="time" title={projection} message={EXTENSION_ADVICE} />}
          {hasContent(filing) && <FindingsSection checks={filing.checks} />}
        </>
      }
      right={
        hasContent(filing) && (
          <>
            <FilerSection filing={filing} onSave={onSave} />
            <VisitsSection filing={filing} onSave={onSave} />
            {filing.test === 'residence' && <TripsAwaySection filing={filing} />}
            <ExclusionSection filing={filing} />
          </>
        )
      }
    />
  );
}
