import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a screen is left with `unsaved` changes, and goes back once it is `done`. */
export function LeaveGuard({ unsaved, done = false }: { unsaved: boolean; done?: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  return (
    leaving && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
