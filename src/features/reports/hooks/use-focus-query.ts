import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { Work } from '@/db/database';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useAsync, type Async } from '@/hooks/use-async';

/** Runs `query` against the database once on mount, and again each time the screen regains focus. */
export function useFocusQuery<Value>(query: Work<Value>): Async<Value> {
  const { db } = useCore();
  const { value, error, reload } = useAsync(useCallback(() => db.read(query), [db, query]));
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  useEffect(() => {
    if (isFocused && !wasFocused.current) reload();
    wasFocused.current = isFocused;
  }, [isFocused, reload]);
  return { value, error, reload };
}
