import { OnboardingScreen } from './OnboardingScreen';

export const ONBOARDING_ROUTES = {
  Onboarding: { screen: OnboardingScreen, linking: 'welcome' },
} as const;
