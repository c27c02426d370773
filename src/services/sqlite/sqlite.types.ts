export type SqlValue = string | number | null;

export interface Sql {
  /** Runs statements that take no values. */
  exec(statements: string): Promise<void>;
  /** Runs one statement and gives the number of rows it changed. */
  run(statement: string, values?: SqlValue[]): Promise<number>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}

export interface Sqlite {
  open(): Promise<SqlConnection>;
}
