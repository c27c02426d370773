import type { Database } from '@/db/database';
import type { TaxAnswers } from '../types/tax.types';
import { taxAnswersSchema, taxAnswersTable } from './tables';

export type AnswerChanges = Partial<Omit<TaxAnswers, 'taxYear'>>;

export function listTaxAnswers(db: Database): Promise<TaxAnswers[]> {
  return db.read((sql) => taxAnswersTable.select(sql));
}

/** Returns the row of `savedAnswers` for `taxYear`, or the defaults if there is none. */
export function getYearAnswers(savedAnswers: readonly TaxAnswers[], taxYear: number): TaxAnswers {
  return (
    savedAnswers.find((answers) => answers.taxYear === taxYear) ?? {
      taxYear,
      test: 'presence',
      filerName: '',
      periodStart: null,
      employmentCountry: null,
      residenceCountry: null,
      residenceStart: null,
      residenceEnd: null,
      housing: null,
      usWork: [],
    }
  );
}

/** Merges `changes` into the row for `taxYear`, and returns the rows of every year. */
export function saveTaxAnswers(db: Database, taxYear: number, changes: AnswerChanges): Promise<TaxAnswers[]> {
  return db.write(async (sql) => {
    const answers = getYearAnswers(await taxAnswersTable.select(sql), taxYear);
    await taxAnswersTable.insert(sql, [taxAnswersSchema.validateSync({ ...answers, ...changes })], 'REPLACE');
    return taxAnswersTable.select(sql);
  });
}
