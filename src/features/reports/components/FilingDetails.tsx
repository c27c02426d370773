import type { ReactNode } from 'react';
import { Banner, Columns, EmptyState } from '@/components/ui';
import type { SaveAnswers } from '../hooks/use-filing';
import type { Filing } from '../types/filing.types';
import { describeProjection, explainExtension, explainFiling } from '../utils/describe-filing';
import { hasContent } from '../utils/filing';
import { ExclusionSection } from './ExclusionSection';
import { FilerSection } from './FilerSection';
import { FindingsSection } from './FindingsSection';
import { NoTravel } from './NoTravel';
import { PeriodCard } from './PeriodCard';
import { ResidenceButton, ResidenceCard } from './ResidenceCard';
import { TripsAwaySection } from './TripsAwaySection';
import { VisitsSection } from './VisitsSection';

/** Lays out the sections of a filing in the order of the form. */
export function FilingDetails({ filing, onSave }: { filing: Filing; onSave: SaveAnswers }): ReactNode {
  if (!hasContent(filing)) {
    return filing.test === 'presence' ? (
      <NoTravel title={`No travel on record for ${filing.year}`} />
    ) : (
      <EmptyState icon="home-outline" title="Where do you live abroad?" message={explainFiling(filing)}>
        <ResidenceButton filing={filing} onSave={onSave} />
      </EmptyState>
    );
  }
  const projection = describeProjection(filing);
  return (
    <Columns
      left={
        <>
          {projection && (
            <Banner tone="accent" icon="time" title={projection} message={explainExtension(filing)} />
          )}
          {filing.test === 'presence' ? (
            <PeriodCard filing={filing} onSave={onSave} />
          ) : (
            <ResidenceCard filing={filing} onSave={onSave} />
          )}
          <FindingsSection checks={filing.checks} />
        </>
      }
      right={
        <>
          <FilerSection filing={filing} onSave={onSave} />
          <VisitsSection filing={filing} onSave={onSave} />
          {filing.test === 'residence' && <TripsAwaySection filing={filing} />}
          <ExclusionSection filing={filing} />
        </>
      }
    />
  );
}
