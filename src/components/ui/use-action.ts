import { useRef, useState } from 'react';
import { messageOf } from '@/utils/errors';
import { showToast } from './Toast';

export interface Action<Args extends unknown[]> {
  /** Never rejects. Gives whether the work was done. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
}

/** Runs what a control asks for, once at a time, and shows a failure instead of losing it. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failure = 'That couldn’t be saved. Nothing was changed, so try again.',
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    let done = true;
    try {
      await work(...args);
    } catch (error) {
      showToast(messageOf(error, failure));
      done = false;
    }
    running.current = false;
    setBusy(false);
    return done;
  }

  return { run, busy };
}
