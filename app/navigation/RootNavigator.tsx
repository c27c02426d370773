import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSetting } from '@/features/settings/hooks/use-settings';
import { useServices } from '@/providers/services.context';
import { navigationTheme } from '@/theme/library-themes';
import { useTheme } from '@/theme/use-theme';
import { LINK_PREFIX } from '@/constants/links';
import { DAY_ROUTES } from '../days/routes';
import { IMPORT_ROUTES } from '../imports/routes';
import { ONBOARDING_ROUTES } from '../onboarding/routes';
import { PHOTO_ROUTES } from '../photos/routes';
import { REPORT_ROUTES } from '../reports/routes';
import { SETTINGS_ROUTES } from '../settings/routes';
import { STAY_ROUTES } from '../stays/routes';
import { SUBSCRIPTION_ROUTES } from '../subscriptions/routes';
import { VISA_ROUTES } from '../visas/routes';
import { Tabs } from './Tabs';

const useIsOnboarded = (): boolean => useSetting('onboardingDone');
const useIsNewcomer = (): boolean => !useSetting('onboardingDone');

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Welcome: { if: useIsNewcomer, screens: ONBOARDING_ROUTES },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: { screen: Tabs },
        ...DAY_ROUTES,
        ...STAY_ROUTES,
        ...VISA_ROUTES,
        ...REPORT_ROUTES,
        ...IMPORT_ROUTES,
        ...PHOTO_ROUTES,
        ...SUBSCRIPTION_ROUTES,
        ...SETTINGS_ROUTES,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This is how routes get their types.
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { notifier } = useServices();
  const theme = useTheme();

  function subscribe(open: (url: string) => void): () => void {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopNotices = notifier.onOpen((path) => open(LINK_PREFIX + path));
    return () => {
      links.remove();
      stopNotices();
    };
  }

  return (
    <Navigation
      theme={navigationTheme(theme)}
      documentTitle={{ formatter: () => 'Daymark' }}
      linking={{ enabled: true, prefixes: [LINK_PREFIX], config: { initialRouteName: 'Tabs' }, subscribe }}
    />
  );
}
