import { AboutScreen } from './AboutScreen';
import { BackupScreen } from './BackupScreen';
import { CountingScreen } from './CountingScreen';
import { DeleteAllScreen } from './DeleteAllScreen';
import { NoticesScreen } from './NoticesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RestoreScreen } from './RestoreScreen';
import { SettingsScreen } from './SettingsScreen';
import { TaxHomeScreen } from './TaxHomeScreen';
import { TermsScreen } from './TermsScreen';
import { WidgetHelpScreen } from './WidgetHelpScreen';

export const SETTINGS_ROUTES = {
  About: { screen: AboutScreen, linking: 'settings/about' },
  Backup: { screen: BackupScreen, linking: 'settings/backup' },
  Counting: { screen: CountingScreen, linking: 'settings/counting' },
  DeleteAll: { screen: DeleteAllScreen, linking: 'settings/delete' },
  Notices: { screen: NoticesScreen, linking: 'settings/notices' },
  Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
  Restore: { screen: RestoreScreen, linking: 'settings/restore' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  TaxHome: { screen: TaxHomeScreen, linking: 'settings/tax-home' },
  Terms: { screen: TermsScreen, linking: 'settings/terms' },
  WidgetHelp: { screen: WidgetHelpScreen, linking: 'settings/widgets' },
} as const;
