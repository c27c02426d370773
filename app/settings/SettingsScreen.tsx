import type { ReactNode } from 'react';
import { BackHeader, Columns, Screen } from '@/components/ui';
import { AlertSettings } from '@/features/alerts/components/AlertSettings';
import { DataSettings } from '@/features/backup/components/DataSettings';
import { AppearanceSettings } from '@/features/settings/components/AppearanceSettings';
import { HelpSettings } from '@/features/settings/components/HelpSettings';
import { SubscriptionSettings } from '@/features/subscriptions/components/SubscriptionSettings';
import { TrackingSettings } from '@/features/tracking/components/TrackingSettings';
import { CountingSettings } from './CountingSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen wide header={<BackHeader title="Settings" />}>
      <Columns
        left={
          <>
            <TrackingSettings />
            <CountingSettings />
            <AlertSettings />
            <AppearanceSettings />
          </>
        }
        right={
          <>
            <DataSettings />
            <SubscriptionSettings />
            <HelpSettings />
          </>
        }
      />
    </Screen>
  );
}
