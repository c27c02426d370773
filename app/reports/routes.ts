import { TripExportScreen } from './TripExportScreen';

export const REPORT_ROUTES = {
  TripExport: { screen: TripExportScreen, linking: 'reports/trips' },
} as const;
