import { useCallback, useState } from 'react';
import { showToast } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import type { Journal } from '@/features/days/services/journal.service';
import type { Ledger } from '@/features/days/types/day.types';
import { useAsync, type Async } from '@/hooks/use-async';
import {
  getYearAnswers,
  listTaxAnswers,
  saveTaxAnswers,
  type AnswerChanges,
} from '../services/tax-answers.service';
import type { Filing } from '../types/filing.types';
import type { TaxAnswers } from '../types/tax.types';
import { buildFiling } from '../utils/filing';

/** Resolves to whether `changes` were saved. Never rejects: a failure shows a toast. */
export type SaveAnswers = (changes: AnswerChanges) => Promise<boolean>;

/** Form 2555 counts with the US as home, whatever the home country setting is. */
function getUsLedger(journal: Journal, ledger: Ledger): Ledger {
  return ledger.home === 'US' ? ledger : journal.withHome('US');
}

/** Computes the filing for `year` from the current ledger and the saved answers. */
export function useFiling(year: number): Async<Filing> & { saveAnswers: SaveAnswers } {
  const { db, journal } = useCore();
  const ledger = getUsLedger(journal, useLedger());
  const { value: initialRows, error, reload } = useAsync(useCallback(() => listTaxAnswers(db), [db]));
  const [updatedRows, setUpdatedRows] = useState<TaxAnswers[]>();
  const rows = updatedRows ?? initialRows;

  // Not `useAction`, which drops overlapping calls: each keystroke of a valid date must be saved, in order.
  async function saveAnswers(changes: AnswerChanges): Promise<boolean> {
    try {
      setUpdatedRows(await saveTaxAnswers(db, year, changes));
      return true;
    } catch {
      showToast('That answer couldn’t be saved. Try again.');
      return false;
    }
  }

  return { value: rows && buildFiling(ledger, getYearAnswers(rows, year)), error, reload, saveAnswers };
}
