import { useEffect } from 'react';
import { AppState } from 'react-native';
import { todayOn } from '@/services/clock/clock.types';
import { MINUTE_MS } from '@/utils/day';
import type { Runtime } from './create-runtime';

/** Resumes the runtime at launch, whenever the app comes to the front, and when the date changes. */
export function useLifecycle({ core: { clock, journal }, resume }: Runtime): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // The date also changes with the time zone, so it is read each minute and not only at midnight.
    function watchDate(): void {
      if (todayOn(clock) !== journal.store.getState().today) void resume();
      timer = setTimeout(watchDate, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    void resume();
    watchDate();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resume();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, journal, resume]);
}
