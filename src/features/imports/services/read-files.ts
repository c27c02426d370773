import type { Core } from '@/features/days/types/core.types';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import { UserError } from '@/utils/errors';
import { plural } from '@/utils/format';
import { ERROR_MESSAGES } from '../constants/error-messages';
import { IMPORT_LIMITS } from '../constants/limits';
import type { Diagnostic, ImportCallbacks, ParsedImport, YieldControl } from '../types/import.types';
import type { LocationSink, StreamReader } from '../types/location-reader.types';
import type { ParsedSpreadsheet, SpreadsheetContext } from '../types/spreadsheet.types';
import { detectFormat } from '../utils/detect-format';
import { createGpxReader } from '../utils/locations/gpx-reader';
import { createJsonReader } from '../utils/locations/json-reader';
import { createLocationCollector } from '../utils/locations/location-collector';
import { selectDevicePoints } from '../utils/locations/select-devices';
import { NoHistoryError } from '../utils/no-history-error';
import { readSpreadsheet } from '../utils/spreadsheet/read-spreadsheet';
import { createTimeSlicer } from '../utils/time-slicer';

const CHUNK_BYTES = 64 * 1024;

async function readText(file: PickedFile, byteCount: number): Promise<string> {
  return new TextDecoder().decode(await file.read(0, byteCount));
}

async function streamFile(file: PickedFile, reader: StreamReader, yieldControl: YieldControl): Promise<void> {
  let offset = 0;
  let lastEntryOffset = 0;
  while (offset < file.size) {
    const chunk = await file.read(offset, CHUNK_BYTES);
    if (chunk.length === 0) break;
    offset += chunk.length;
    if (reader.writeChunk(chunk)) lastEntryOffset = offset;
    if (offset - lastEntryOffset > IMPORT_LIMITS.entryBytes)
      throw new UserError(ERROR_MESSAGES.entryTooLarge);
    await yieldControl(offset / file.size);
  }
  reader.endStream();
}

/** Returns a spreadsheet's contents. A location file is written to `sink` instead, and the result is null. */
async function readFile(
  file: PickedFile,
  sink: LocationSink,
  context: SpreadsheetContext,
): Promise<ParsedSpreadsheet | null> {
  const format = detectFormat(await readText(file, CHUNK_BYTES));
  if (format === 'spreadsheet') {
    if (file.size > IMPORT_LIMITS.spreadsheetBytes) throw new UserError(ERROR_MESSAGES.spreadsheetTooLarge);
    return readSpreadsheet(await readText(file, file.size), context);
  }
  const reader =
    format === 'gpx'
      ? createGpxReader(sink)
      : createJsonReader(sink, format === 'json-array' ? 'array' : 'object');
  await streamFile(file, reader, context.yieldControl);
  return null;
}

export function getImportTitle(files: readonly PickedFile[]): string {
  const name = files[0]?.name;
  if (files.length === 1) return name || 'History file';
  return name ? `${name} and ${files.length - 1} more` : plural(files.length, 'history file');
}

/** Parses `files` into one draft without touching the database. Throws a `UserError` unless it finds a point or a stay. */
export async function readFiles(
  core: Core,
  files: readonly PickedFile[],
  { askQuestion, reportProgress }: ImportCallbacks,
): Promise<ParsedImport> {
  const prefixFileName = ({ name }: PickedFile, text: string): string =>
    name && files.length > 1 ? `${name}: ${text}` : text;
  const oversizedFile = files.find(({ size }) => size > IMPORT_LIMITS.fileBytes);
  if (oversizedFile) throw new UserError(prefixFileName(oversizedFile, ERROR_MESSAGES.fileTooLarge));

  const collector = createLocationCollector(core.geo, core.clock.now());
  const yieldWhileReading = createTimeSlicer((fraction) => reportProgress('reading', fraction));
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  const spreadsheets: ParsedSpreadsheet[] = [];
  let completedBytes = 0;
  for (const file of files) {
    const spreadsheet = await readFile(file, collector, {
      today: core.journal.store.getState().today,
      askQuestion: (question) => askQuestion({ ...question, detail: prefixFileName(file, question.detail) }),
      yieldControl: (fraction) => yieldWhileReading((completedBytes + fraction * file.size) / totalBytes),
    }).catch((error: unknown) => {
      throw error instanceof UserError ? new UserError(prefixFileName(file, error.message)) : error;
    });
    if (spreadsheet) {
      const addFileName = ({ subject, message }: Diagnostic): Diagnostic => ({
        subject: prefixFileName(file, subject),
        message,
      });
      const { skipped, warnings } = spreadsheet;
      spreadsheets.push({
        ...spreadsheet,
        skipped: skipped.map(addFileName),
        warnings: warnings.map(addFileName),
      });
    }
    completedBytes += file.size;
  }

  const devices = await collector.collectDevicePoints(
    createTimeSlicer((fraction) => reportProgress('sorting', fraction)),
  );
  const points = await selectDevicePoints(devices, askQuestion);
  const stays = spreadsheets.flatMap((spreadsheet) => spreadsheet.stays);
  const skipped = collector.listSkipped().concat(spreadsheets.flatMap((spreadsheet) => spreadsheet.skipped));
  if (points.length + stays.length === 0) throw new NoHistoryError(skipped);
  return {
    draft: { kind: 'file', title: getImportTitle(files), points, stays },
    homeTravelDays: spreadsheets.flatMap((spreadsheet) => spreadsheet.homeTravelDays),
    skipped,
    warnings: spreadsheets.flatMap((spreadsheet) => spreadsheet.warnings),
  };
}
