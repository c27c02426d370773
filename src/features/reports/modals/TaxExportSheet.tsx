import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, ChoiceRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { ExportError } from '../components/ExportError';
import { FormatTile } from '../components/FormatTile';
import { useExport } from '../hooks/use-export';
import { buildTaxFile, explainMissingForm, listTaxOutputs } from '../services/tax-files';
import type { Filing } from '../types/filing.types';
import { describeOmissions } from '../utils/describe-omissions';

export function TaxExportSheet({ filing, onClose }: { filing: Filing; onClose: () => void }): ReactNode {
  const services = useServices();
  const { exportFile, isExporting, hasFailed } = useExport(onClose);
  const outputs = listTaxOutputs(filing);
  const [selectedOutput, setSelectedOutput] = useState(outputs[0]);
  const omissions = describeOmissions(filing);
  const missingFormReason = explainMissingForm(filing);

  function exportSelection(): void {
    if (selectedOutput) void exportFile(() => buildTaxFile(filing, selectedOutput, services));
  }

  const footer = hasFailed ? (
    <ExportError onRetry={exportSelection} />
  ) : (
    <Button label="Export" icon="share-outline" busy={isExporting} onPress={exportSelection} />
  );
  return (
    <Sheet caption={`Tax year ${filing.year}`} title="Choose a file" footer={footer} onClose={onClose}>
      {omissions !== '' && <Banner tone="warning" title="Check before filing" message={omissions} />}
      {missingFormReason && <Text variant="detail">{missingFormReason}</Text>}
      <View role="radiogroup" aria-label="File">
        <RowGroup>
          {outputs.map((output) => (
            <ChoiceRow
              key={`${output.title}.${output.format}`}
              kind="radio"
              leading={<FormatTile extension={output.format} />}
              title={output.title}
              detail={output.detail}
              checked={output === selectedOutput}
              onChange={() => setSelectedOutput(output)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
