import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Work } from '@/db/database';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useAsync, type Async } from '@/hooks/use-async';

/** Runs `query` against the database on mount and whenever the screen gains focus. */
export function useFocusQuery<Value>(query: Work<Value>): Async<Value> {
  const { db } = useCore();
  const result = useAsync(useCallback(() => db.read(query), [db, query]));
  useFocusEffect(result.reload);
  return result;
}
