import { useState, type ReactNode } from 'react';
import { BackHeader, Button, Pager, Screen, Segments } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useFiling } from '../hooks/use-filing';
import { TaxExportSheet } from '../modals/TaxExportSheet';
import { TAX_TESTS } from '../types/tax.types';
import { TEST_NAMES } from '../utils/describe-filing';
import { getTaxYears, hasContent } from '../utils/filing';
import { FilingDetails } from './FilingDetails';
import { LoadStatus } from './LoadStatus';

const TEST_OPTIONS = TAX_TESTS.map((test) => ({ value: test, label: TEST_NAMES[test] }));

/** The Form 2555 screen: the choice of tax year and test, the computed filing, and its export. */
export function FormPrefill(): ReactNode {
  const { minYear, maxYear, defaultYear } = getTaxYears(useLedger());
  const [year, setYear] = useState(defaultYear);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { value: filing, error, reload, saveAnswers } = useFiling(year);
  const footer = filing && hasContent(filing) && (
    <Button label={`Export for ${year}`} icon="share-outline" onPress={() => setIsExportOpen(true)} />
  );

  return (
    <Screen wide header={<BackHeader title="Form pre-fill" subtitle="IRS Form 2555" />} footer={footer}>
      <Pager
        title={`Tax year ${year}`}
        unit="year"
        hasPrevious={year > minYear}
        hasNext={year < maxYear}
        onStep={(step) => setYear(year + step)}
      />
      {filing ? (
        <>
          <Segments
            label="Test"
            options={TEST_OPTIONS}
            value={filing.test}
            onChange={(test) => saveAnswers({ test })}
          />
          <FilingDetails key={`${year}-${filing.test}`} filing={filing} onSave={saveAnswers} />
          {isExportOpen && <TaxExportSheet filing={filing} onClose={() => setIsExportOpen(false)} />}
        </>
      ) : (
        <LoadStatus subject="answers" error={error} onRetry={reload} />
      )}
    </Screen>
  );
}
