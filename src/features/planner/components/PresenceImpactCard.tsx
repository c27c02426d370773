import type { ReactNode } from 'react';
import { Card, CardHeader, Stack, Text } from '@/components/ui';
import type { PresenceImpact } from '../utils/describe-impact';

export function PresenceImpactCard({ impact }: { impact: PresenceImpact }): ReactNode {
  return (
    <Card testID="presence-impact">
      <CardHeader icon="earth-outline" caption="330-day test" />
      <Stack gap={4}>
        <Text variant="subtitle">{impact.headline}</Text>
        <Text variant="detail">{impact.detail}</Text>
      </Stack>
    </Card>
  );
}
