export const REPORT_ASSETS: Record<string, number> = {
  'forms/f2555-2025.pdf': require('../../../assets/forms/f2555-2025.pdf'),
};
