import { CountingScreen } from './CountingScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { TermsScreen } from './TermsScreen';
import { WidgetHelpScreen } from './WidgetHelpScreen';

export const SETTINGS_ROUTES = {
  Counting: { screen: CountingScreen, linking: 'settings/counting' },
  Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Terms: { screen: TermsScreen, linking: 'settings/terms' },
  WidgetHelp: { screen: WidgetHelpScreen, linking: 'settings/widgets' },
} as const;
