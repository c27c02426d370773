import { IMPORT_TABLES } from './001/imports';
import { REPORT_TABLES } from './001/reports';
import { SETTINGS_TABLES } from './001/settings';
import { TRAVEL_TABLES } from './001/travel';
import { VISA_TABLES } from './001/visas';

/** Entry N takes the database from format N to N + 1. A released entry is never edited: add another. */
export const MIGRATIONS: readonly string[] = [
  [SETTINGS_TABLES, TRAVEL_TABLES, VISA_TABLES, REPORT_TABLES, IMPORT_TABLES].join('\n'),
];
