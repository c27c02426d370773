import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

const DEFAULT_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  cancelLabel: 'Keep editing',
};

interface Props {
  unsaved: boolean;
  done?: boolean;
  /** Replaces the confirmation's wording on a screen that is not a form. */
  prompt?: typeof DEFAULT_PROMPT;
}

/** Asks before a screen is left with `unsaved` changes, and goes back once it is `done`. */
export function LeaveGuard({ unsaved, done = false, prompt = DEFAULT_PROMPT }: Props): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  return (
    leaving && (
      <ConfirmSheet
        {...prompt}
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
