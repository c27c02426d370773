import type { ReactNode } from 'react';
import { BackHeader, IconTile, Row, RowGroup, Screen } from '@/components/ui';
import { Clauses } from '@/features/settings/components/Clauses';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { PRIVACY_CLAUSES } from '@/features/settings/constants/privacy-page';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="Privacy" />}>
      <PageIntro
        art={<IconTile name="lock-closed-outline" size={56} />}
        title="Your travels stay with you"
        message="Nothing leaves this phone unless you export it."
      />
      <RowGroup>
        <Row
          icon="person-outline"
          tone="success"
          title="No account"
          detail="There is nothing to sign in to"
        />
        <Row
          icon="cloud-offline-outline"
          tone="success"
          title="No server"
          detail="Every day is counted on this phone"
        />
        <Row
          icon="eye-off-outline"
          tone="success"
          title="No ads or analytics"
          detail="Daymark doesn’t report how you use it"
        />
      </RowGroup>
      <Clauses clauses={PRIVACY_CLAUSES} />
    </Screen>
  );
}
