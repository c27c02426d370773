import { FormPrefillScreen } from './FormPrefillScreen';
import { TripExportScreen } from './TripExportScreen';

export const REPORT_ROUTES = {
  TripExport: { screen: TripExportScreen, linking: 'reports/trips' },
  FormPrefill: { screen: FormPrefillScreen, linking: 'reports/form-2555' },
} as const;
