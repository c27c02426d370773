import { useState, type ReactNode } from 'react';
import { Button, Card, CardHeader, Divider, Flag, Inline, Pill, Stack, Stats, Text } from '@/components/ui';
import { countryName } from '@/utils/countries';
import { formatDay, formatRange } from '@/utils/format';
import type { SaveAnswers } from '../hooks/use-filing';
import { ResidenceSheet } from '../modals/ResidenceSheet';
import type { Residence, ResidenceFiling } from '../types/filing.types';
import { explainFiling, getFilingFigures, getTestResult } from '../utils/describe-filing';
import { HOUSING_NAMES } from '../utils/form-lines';

interface Props {
  filing: ResidenceFiling;
  onSave: SaveAnswers;
}

function ResidenceSummary({
  residence: { country, start, end, housing },
}: {
  residence: Residence;
}): ReactNode {
  return (
    <Inline>
      <Flag code={country} size={48} />
      <Stack gap={1} grow>
        <Text variant="figure">{countryName(country)}</Text>
        <Text variant="detail">
          {end === null ? `Since ${formatDay(start)}` : formatRange({ start, end })}
        </Text>
        <Text variant="detail">{HOUSING_NAMES[housing]}</Text>
      </Stack>
    </Inline>
  );
}

/** Opens the sheet that enters or edits the residence. */
export function ResidenceButton({ filing, onSave }: Props): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        label={filing.residence ? 'Edit residence' : 'Enter your residence'}
        variant={filing.residence ? 'secondary' : 'primary'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ResidenceSheet filing={filing} onSave={onSave} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Lines 10 and 11: the residence, and whether it covers a whole tax year. */
export function ResidenceCard({ filing, onSave }: Props): ReactNode {
  return (
    <Card>
      <CardHeader icon="home-outline" caption="Residence">
        <Pill {...getTestResult(filing)} />
      </CardHeader>
      {filing.residence && <ResidenceSummary residence={filing.residence} />}
      <Divider />
      <Stats items={getFilingFigures(filing)} />
      <Divider />
      <Text variant="detail">{explainFiling(filing)}</Text>
      <ResidenceButton filing={filing} onSave={onSave} />
    </Card>
  );
}
