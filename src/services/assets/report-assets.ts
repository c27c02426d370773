export const REPORT_ASSETS: Record<string, number> = {
  'forms/Inter-SemiBold-Latin.ttf': require('../../../assets/forms/Inter-SemiBold-Latin.ttf'),
  'forms/f2555-2025.pdf': require('../../../assets/forms/f2555-2025.pdf'),
};
