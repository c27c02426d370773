import { AlwaysScreen } from './AlwaysScreen';
import { HomeCountryScreen } from './HomeCountryScreen';
import { LocationScreen } from './LocationScreen';
import { OnboardingScreen } from './OnboardingScreen';

export const ONBOARDING_ROUTES = {
  Onboarding: { screen: OnboardingScreen, linking: 'welcome' },
  OnboardingLocation: { screen: LocationScreen, linking: 'welcome/location' },
  OnboardingAlways: { screen: AlwaysScreen, linking: 'welcome/always' },
  OnboardingHome: { screen: HomeCountryScreen, linking: 'welcome/home' },
} as const;
