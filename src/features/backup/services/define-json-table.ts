import type { Schema } from 'yup';
import type { Table } from '@/db/table';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { createDamagedError, createInvalidValueError } from '../utils/backup-errors';
import { createObjectCodec, type FieldCodecs } from '../utils/codecs';
import { parseJson, serializeJson, validateValue } from '../utils/json-file';

/** Maps a database table to a backup file that contains its rows as a JSON array. */
export interface JsonTable<Row> {
  fileName: string;
  tableName: string;
  serializeRows(sql: Sql): Promise<{ text: string; rowCount: number }>;
  /** Throws a `UserError` for the first invalid row. */
  parseRows(text: string): Row[];
  insertRows(sql: Sql, rows: readonly Row[]): Promise<unknown>;
}

interface JsonTableOptions<Row> {
  fileName: string;
  rowSchema: Schema<Row>;
  primaryKey: keyof Row & string;
  fieldCodecs: FieldCodecs<Row>;
}

export function defineJsonTable<Row>(
  table: Table<Row>,
  { fileName, rowSchema, primaryKey, fieldCodecs }: JsonTableOptions<NoInfer<Row>>,
): JsonTable<Row> {
  const rowCodec = createObjectCodec(fieldCodecs);
  return {
    fileName,
    tableName: table.name,
    insertRows: table.insert,
    async serializeRows(sql) {
      const rows = await table.select(sql, 'ORDER BY rowid');
      return { text: serializeJson(rows.map(rowCodec.encode)), rowCount: rows.length };
    },
    parseRows(text) {
      const encodedRows = parseJson(fileName, text);
      if (!Array.isArray(encodedRows)) throw createInvalidValueError(fileName);
      const seenKeys = new Set<unknown>();
      return encodedRows.map((encodedRow, index) => {
        const location = `entry ${index + 1} of ${fileName}`;
        const row = validateValue(rowSchema, rowCodec.decode(encodedRow), location);
        if (seenKeys.has(row[primaryKey])) {
          throw createDamagedError(`${location} repeats the “${primaryKey}” of an earlier one`);
        }
        seenKeys.add(row[primaryKey]);
        return row;
      });
    },
  };
}
