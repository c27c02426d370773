import { useState, type ReactNode } from 'react';
import { Row, RowGroup, Section, Text } from '@/components/ui';
import type { SaveAnswers } from '../hooks/use-filing';
import { UsWorkSheet } from '../modals/UsWorkSheet';
import type { Filing, UsVisit } from '../types/filing.types';
import { VISIT_TABLES } from '../utils/form-lines';
import { VisitRow } from './VisitRow';

/** The table of line 18 or 14. It is not paged, so that no unanswered US visit is hidden. */
export function VisitsSection({ filing, onSave }: { filing: Filing; onSave: SaveAnswers }): ReactNode {
  const [selectedVisit, setSelectedVisit] = useState<UsVisit | null>(null);
  const isPresence = filing.test === 'presence';
  return (
    <Section
      caption={isPresence ? 'Travel in the period' : 'Visits to the US'}
      aside={`Line ${VISIT_TABLES[filing.test].line}`}
      footnote={
        isPresence ? 'Dates are the whole trip’s. Days are its full days inside the period.' : undefined
      }
    >
      <RowGroup>
        {filing.visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} onEditWork={setSelectedVisit} />
        ))}
        {filing.visits.length === 0 && (
          <Row icon="checkmark" tone="success" title={`None on record in ${filing.year}`} />
        )}
        {isPresence && (
          <Row
            title="Full days abroad"
            trailing={
              <Text variant="figure" color="accent">
                {filing.period.fullDays}
              </Text>
            }
          />
        )}
      </RowGroup>
      {selectedVisit && (
        <UsWorkSheet
          visit={selectedVisit}
          usWork={filing.answers.usWork}
          onSave={onSave}
          onClose={() => setSelectedVisit(null)}
        />
      )}
    </Section>
  );
}
