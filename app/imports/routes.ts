import { ImportScreen } from './ImportScreen';

export const IMPORT_ROUTES = {
  Import: { screen: ImportScreen, linking: 'import' },
} as const;
