export const VISA_TABLES = '';
