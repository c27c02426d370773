import { useState, type ReactNode } from 'react';
import { Card, EmptyState, Row, Section } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { useFocusQuery } from '../hooks/use-focus-query';
import { ReportSheet } from '../modals/ReportSheet';
import { readReports } from '../services/reports.service';
import type { Report } from '../types/report.types';
import { formatCreatedAt, getFileExtension } from '../utils/describe-report';
import { FormatTile } from './FormatTile';
import { LoadStatus } from './LoadStatus';
import { PagedRows } from './PagedRows';

export function PastReports(): ReactNode {
  const { clock } = useServices();
  const { value: reports, error, reload } = useFocusQuery(readReports);
  const [selectedReport, setSelectedReport] = useState<Report | null>(null);

  if (!reports) return <LoadStatus subject="past reports" error={error} onRetry={reload} />;
  if (reports.length === 0) {
    return (
      <Section caption="Past reports">
        <Card flush>
          <EmptyState
            icon="folder-open-outline"
            title="No reports yet"
            message="Each file you export is kept here, on this phone only, so you can share it again."
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section caption="Past reports" footnote="A report shows your record as it was when you made it.">
      <PagedRows
        items={reports}
        renderRow={(report) => (
          <Row
            key={report.id}
            testID="past-report"
            leading={<FormatTile extension={getFileExtension(report)} />}
            title={report.title}
            detail={formatCreatedAt(report, clock)}
            onPress={() => setSelectedReport(report)}
          />
        )}
      />
      {selectedReport && (
        <ReportSheet report={selectedReport} onDeleted={reload} onClose={() => setSelectedReport(null)} />
      )}
    </Section>
  );
}
