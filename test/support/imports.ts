import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { recordOn } from '@/features/days/utils/ledger';
import { saveBatch } from '@/features/imports/services/batch.service';
import { prepareImport } from '@/features/imports/services/prepare-import';
import { readSpreadsheet } from '@/features/imports/utils/spreadsheet/read-spreadsheet';
import { tripsOf } from '@/features/trips/utils/trips';
import { fromIso, toIso } from '@/utils/day';
import { fileOf } from '../fakes/file-picker';

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/imports');

export const readFixture = (name) => readFileSync(join(FIXTURE_DIRECTORY, name), 'utf8');

const formatStay = ({ country, start, end }) => `${country} ${toIso(start)} ${toIso(end)}`;

export const listTrips = (app) => tripsOf(app.ledger()).map(formatStay);

export const getDayRecord = (app, date) => recordOn(app.ledger(), fromIso(date));

/** Answers questions with `answers` in order and records them. Throws on an unexpected question. */
function createCallbacks(answers) {
  const questions = [];
  return {
    questions,
    reportProgress: () => undefined,
    async askQuestion(question) {
      const answer = answers[questions.length];
      if (answer === undefined) throw new Error(`Unexpected question: ${question.title}`);
      questions.push(question);
      return [answer].flat();
    },
  };
}

/** Imports `content` as one file, saves the default plan, and returns the review with the questions asked. */
export async function importContent(app, content, answers = []) {
  const callbacks = createCallbacks(answers);
  const review = await prepareImport(app.core, [fileOf(content)], callbacks);
  const batch = await saveBatch(app.core, review.plan.draft);
  return { ...review, batch, questions: callbacks.questions };
}

/** Parses spreadsheet `lines` without a database, with 2025-07-01 as today. */
export async function parseLines(lines, answers = []) {
  const { askQuestion, questions } = createCallbacks(answers);
  const context = { today: fromIso('2025-07-01'), askQuestion, yieldControl: async () => undefined };
  const result = await readSpreadsheet(lines.join('\n'), context);
  return { ...result, stays: result.stays.map(formatStay), questions };
}
