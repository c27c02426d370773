import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Columns, Inline, Screen } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useServices } from '@/providers/services.context';
import { useExport } from '../hooks/use-export';
import { buildTravelFile } from '../services/travel-files';
import type { TravelQuery } from '../types/report.types';
import { buildTravelReport, createTravelQuerySchema, getLedgerRange } from '../utils/travel-report';
import { ExportError } from './ExportError';
import { TravelPreview } from './TravelPreview';
import { TravelQueryFields } from './TravelQueryFields';

/** The trip export form, its live preview and its export buttons. */
export function TripExport({ header }: { header: ReactNode }): ReactNode {
  const ledger = useLedger();
  const { printer } = useServices();
  const { exportFile, isExporting, hasFailed } = useExport();
  const [lastFormat, setLastFormat] = useState<'pdf' | 'csv'>('pdf');
  const schema = createTravelQuerySchema(ledger.today);
  const { control, handleSubmit } = useForm<TravelQuery>({
    resolver: yupResolver(schema),
    mode: 'all',
    defaultValues: { layout: 'trips', baseCountry: ledger.home, ...getLedgerRange(ledger) },
  });
  const values = useWatch({ control });
  const report = schema.isValidSync(values) ? buildTravelReport(ledger, values) : null;

  function exportAs(format: 'pdf' | 'csv'): void {
    setLastFormat(format);
    const submit = handleSubmit((query) =>
      exportFile(() => buildTravelFile(buildTravelReport(ledger, query), format, printer)),
    );
    void submit();
  }

  const footer = (
    <>
      {hasFailed && <ExportError onRetry={() => exportAs(lastFormat)} />}
      <Inline gap={8} align="stretch">
        <Button
          label="Export CSV"
          variant="secondary"
          grow
          busy={isExporting && lastFormat === 'csv'}
          disabled={isExporting}
          onPress={() => exportAs('csv')}
        />
        <Button
          label="Export PDF"
          grow
          busy={isExporting && lastFormat === 'pdf'}
          disabled={isExporting}
          onPress={() => exportAs('pdf')}
        />
      </Inline>
    </>
  );
  return (
    <Screen wide header={header} footer={footer}>
      <Columns left={<TravelQueryFields control={control} />} right={<TravelPreview report={report} />} />
    </Screen>
  );
}
