import { useState, type ReactNode } from 'react';
import { CountryPicker, Row, RowGroup, Section } from '@/components/ui';
import { TaxHomeRow } from '@/features/settings/components/TaxHomeRow';
import { countryName } from '@/utils/countries';
import type { SaveAnswers } from '../hooks/use-filing';
import { FilerNameSheet } from '../modals/FilerNameSheet';
import type { Filing, PresenceFiling } from '../types/filing.types';
import { listForeignCountries } from '../utils/filing';

function describeEmploymentCountry({ employmentCountry, answers }: PresenceFiling): string {
  if (employmentCountry === null) return 'Not entered';
  const name = countryName(employmentCountry);
  return answers.employmentCountry === null ? `${name}, where you spent most time abroad` : name;
}

function EmploymentRow({ filing, onSave }: { filing: PresenceFiling; onSave: SaveAnswers }): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row
        icon="business-outline"
        title="Main country of work"
        detail={describeEmploymentCountry(filing)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CountryPicker
          title="Main country of work"
          selected={filing.employmentCountry ? [filing.employmentCountry] : []}
          suggested={listForeignCountries(filing.ledger, filing.year).slice(0, 5)}
          onPick={(employmentCountry) => {
            setIsPicking(false);
            void onSave({ employmentCountry });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The filer's name, tax home and, for the presence test, line 17. */
export function FilerSection({ filing, onSave }: { filing: Filing; onSave: SaveAnswers }): ReactNode {
  const [isEditingName, setIsEditingName] = useState(false);
  const { filerName } = filing.answers;
  return (
    <Section caption="About you" aside={filing.test === 'presence' ? 'Line 17' : undefined}>
      <RowGroup>
        <Row
          icon="person-outline"
          title="Name on your return"
          detail={filerName || 'Optional'}
          onPress={() => setIsEditingName(true)}
        />
        {filing.test === 'presence' && <EmploymentRow filing={filing} onSave={onSave} />}
        <TaxHomeRow />
      </RowGroup>
      {isEditingName && (
        <FilerNameSheet filerName={filerName} onSave={onSave} onClose={() => setIsEditingName(false)} />
      )}
    </Section>
  );
}
