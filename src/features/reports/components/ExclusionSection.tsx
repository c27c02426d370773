import type { ReactNode } from 'react';
import { Card, Inline, Section, Text } from '@/components/ui';
import type { Filing } from '../types/filing.types';
import { explainExclusion } from '../utils/describe-filing';
import { DISPLAY_FORMAT, listExclusionLines } from '../utils/form-lines';

export function ExclusionSection({ filing }: { filing: Filing }): ReactNode {
  return (
    <Section
      caption="Your exclusion"
      aside="Lines 37 to 40"
      footnote={`${explainExclusion(filing)} This is not tax advice.`}
    >
      <Card>
        {listExclusionLines(filing, DISPLAY_FORMAT).map(({ line, label, value }) => (
          <Inline
            key={line}
            accessible
            role="group"
            aria-label={`Line ${line}, ${label}: ${value || 'blank'}`}
          >
            <Text variant="bodyStrong" color="accent">
              {line}
            </Text>
            <Inline gap={2} grow spread wrap>
              <Text>{label}</Text>
              <Text variant="label" maxFontSizeMultiplier={1.3}>
                {value || '–'}
              </Text>
            </Inline>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}
