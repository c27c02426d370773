import type { ReactNode } from 'react';
import { Card, Section, Stack, Text } from '@/components/ui';
import type { RuleFields } from '../../types/rule.types';
import { listRuleFacts } from '../../utils/rule-facts';

export function RuleFacts({ rule }: { rule: RuleFields }): ReactNode {
  return (
    <Section
      caption="About this rule"
      footnote="Rules change, so check yours before you travel. This isn’t legal advice."
    >
      <Card>
        {listRuleFacts(rule).map(({ title, text }) => (
          <Stack key={title} gap={2}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail">{text}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
