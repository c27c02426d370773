import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { dismissToast, showToast, useAction } from '@/components/ui';
import type { Action } from '@/components/ui/use-action';

/**
 * Wraps an operation that replaces all user data. Blocks back navigation while it runs, then resets the
 * stack to Home so that no mounted screen keeps stale data.
 */
export function useDataReplacement<Args extends unknown[]>(
  replaceData: (...args: Args) => Promise<void>,
  { successMessage, failureMessage }: { successMessage: string; failureMessage: string },
): Action<Args> {
  const navigation = useNavigation();
  const [isComplete, setIsComplete] = useState(false);
  const action = useAction(async (...args: Args) => {
    // A visible Undo action would write old rows into the replaced data.
    dismissToast();
    await replaceData(...args);
    setIsComplete(true);
  }, failureMessage);

  usePreventRemove(action.busy && !isComplete, () => undefined);
  useEffect(() => {
    if (!isComplete) return;
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast(successMessage);
  }, [isComplete, navigation, successMessage]);
  return action;
}
