import { useState, type ReactNode } from 'react';
import { Button, Card, CardHeader, Divider, Flag, Inline, Pill, Stack, Stats, Text } from '@/components/ui';
import { countryName } from '@/utils/countries';
import { formatDay, formatRange } from '@/utils/format';
import type { SaveAnswers } from '../hooks/use-filing';
import { ResidenceSheet } from '../modals/ResidenceSheet';
import type { Residence, ResidenceFiling } from '../types/filing.types';
import { explainFiling, getFilingFigures, getTestResult } from '../utils/describe-filing';
import { HOUSING_NAMES } from '../utils/form-lines';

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

/** Lines 10 and 11: the residence, and whether it covers a whole tax year. */
export function ResidenceCard({
  filing,
  onSave,
}: {
  filing: ResidenceFiling;
  onSave: SaveAnswers;
}): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { residence } = filing;
  return (
    <Card>
      <CardHeader icon="home-outline" caption="Residence">
        {residence && <Pill {...getTestResult(filing)} />}
      </CardHeader>
      {residence ? (
        <>
          <ResidenceSummary residence={residence} />
          <Divider />
          <Stats items={getFilingFigures(filing)} />
          <Divider />
        </>
      ) : (
        <Text variant="figure">Where do you live abroad?</Text>
      )}
      <Text variant="detail">{explainFiling(filing)}</Text>
      <Button
        label={residence ? 'Edit residence' : 'Enter your residence'}
        variant={residence ? 'secondary' : 'primary'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ResidenceSheet filing={filing} onSave={onSave} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
