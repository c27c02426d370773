import { formatNumber } from '@/utils/format';
import { GIGABYTE, IMPORT_LIMITS, MEGABYTE } from './limits';

/** User-facing reasons for rejecting a whole file. */
export const ERROR_MESSAGES = {
  empty: 'This file is empty.',
  noHistory: 'No travel history was found in this file.',
  fileTooLarge: `This file is over the limit of ${IMPORT_LIMITS.fileBytes / GIGABYTE} GB. Export a shorter period, or split the file.`,
  entryTooLarge: `This file runs past the limit of ${IMPORT_LIMITS.entryBytes / MEGABYTE} MB without one complete location, so it isn’t a history that Daymark can read.`,
  nestedTooDeep: `This file is nested deeper than the limit of ${IMPORT_LIMITS.nestingDepth} levels, so it isn’t a history that Daymark can read.`,
  tooManyPoints: `This import is over the limit of ${formatNumber(IMPORT_LIMITS.pointCount)} points, even with repeats left out. Import a shorter period at a time.`,
  spreadsheetTooLarge: `This file isn’t a Google Timeline or GPX export, and is over the limit of ${IMPORT_LIMITS.spreadsheetBytes / MEGABYTE} MB for a spreadsheet.`,
  tooManyRows: `This spreadsheet is over the limit of ${formatNumber(IMPORT_LIMITS.spreadsheetRowCount)} rows. Split it into smaller files.`,
  tooManyDays: `The stays in this spreadsheet add up to more than the limit of ${formatNumber(IMPORT_LIMITS.spreadsheetDayCount)} days. Check the years in its dates.`,
  archive:
    'This is a ZIP archive, or an Excel or Numbers workbook. Unzip an archive and choose the file inside, or save a workbook as CSV. To restore a Daymark backup, go to Settings.',
  notText:
    'This file isn’t UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or choose an unedited Google Timeline or GPX file.',
  malformed:
    'This file is damaged, cut short or not saved as UTF-8. Export it again, and let it finish copying before you choose it.',
  unknownFormat: 'This file isn’t a Google Timeline export, a GPX track or a spreadsheet of stays.',
  onlyTimelineEdits:
    'This Takeout file holds only Timeline edits. Google now keeps the history on your phone, so export your Timeline from there.',
  noDates:
    'This file isn’t an unedited Google Timeline or GPX export, and has no column of dates with a day, month and year. A spreadsheet needs one row for each stay, with its country, first day and last day, such as Portugal, 2025-04-02, 2025-04-23.',
  coordinateColumns:
    'This spreadsheet lists positions, not stays. Export the track as GPX, or add a Country column.',
};
