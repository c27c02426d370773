import { AboutScreen } from './AboutScreen';
import { CountingScreen } from './CountingScreen';
import { NoticesScreen } from './NoticesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { TaxHomeScreen } from './TaxHomeScreen';
import { TermsScreen } from './TermsScreen';
import { WidgetHelpScreen } from './WidgetHelpScreen';

export const SETTINGS_ROUTES = {
  About: { screen: AboutScreen, linking: 'settings/about' },
  Counting: { screen: CountingScreen, linking: 'settings/counting' },
  Notices: { screen: NoticesScreen, linking: 'settings/notices' },
  Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  TaxHome: { screen: TaxHomeScreen, linking: 'settings/tax-home' },
  Terms: { screen: TermsScreen, linking: 'settings/terms' },
  WidgetHelp: { screen: WidgetHelpScreen, linking: 'settings/widgets' },
} as const;
