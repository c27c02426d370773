import type { ReactNode } from 'react';
import { BackHeader, IconTile, Screen, Text } from '@/components/ui';
import { Clauses } from '@/features/settings/components/Clauses';
import { ExampleWeek } from '@/features/settings/components/ExampleWeek';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { COUNTING_CLAUSES } from '@/features/settings/constants/counting-page';

export function CountingScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="How days are counted" />}>
      <PageIntro
        art={<IconTile name="moon-outline" size={56} />}
        title="Midnight to midnight"
        message="Only whole days abroad count toward 330. For a visa, even part of a day counts."
      />
      <ExampleWeek />
      <Clauses clauses={COUNTING_CLAUSES} />
      <Text variant="small" align="center">
        The tax rules are in IRS Publication 54. This is not tax or legal advice.
      </Text>
    </Screen>
  );
}
