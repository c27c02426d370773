import type { ReactNode } from 'react';
import { BackHeader, IconTile, Screen } from '@/components/ui';
import { Clauses } from '@/features/settings/components/Clauses';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { TERMS_CLAUSES } from '@/features/settings/constants/terms-page';

export function TermsScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="Terms" />}>
      <PageIntro
        art={<IconTile name="reader-outline" size={56} />}
        title="A record, not advice"
        message="Daymark keeps the count. What you file and when you cross a border are your decisions."
      />
      <Clauses clauses={TERMS_CLAUSES} />
    </Screen>
  );
}
