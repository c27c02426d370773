import { BackgroundTaskResult } from 'expo-background-task';
import {
  Accuracy,
  GeofencingEventType,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  startGeofencingAsync,
  type LocationObject,
  type LocationRegion,
} from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { MINUTE_MS } from '@/utils/day';
import { createQueue } from '@/utils/queue';
import type { Clock } from '../clock/clock.types';
import { phoneClock } from '../clock/phone-clock';
import { createFixOutlet } from './fix-outlet';
import type { Location } from './location.types';
import { phoneAccess } from './phone-access';
import { isEcho, nextFence, toFixes } from './readings';
import { register, renew, TASKS, unregister } from './registrations';

/** iOS gives a woken app about ten seconds, and Android fifteen. */
const SAMPLE_WAIT_MS = 8000;

/** With an error, a task's data is null on iOS and empty on Android. */
type TaskData<Data> = Partial<Data> | null;

export function createPhoneLocation(clock: Clock): Location {
  const outlet = createFixOutlet();
  /** Changes of registration take turns, so that none can undo a later `stop`. */
  const inTurn = createQueue();
  let latest: LocationObject | null = null;
  let fence: LocationRegion | null = null;

  /** Upkeep is refused once permission is revoked. The next wake tries again, and Home tells the user. */
  const upkeep = (job: () => Promise<void>): Promise<void> => inTurn(job).catch(() => undefined);

  async function moveFence(): Promise<void> {
    const next = latest && nextFence(fence, latest, clock.now());
    if (!next || !(await isTaskRegisteredAsync(TASKS.updates))) return;
    await startGeofencingAsync(TASKS.fence, [next]);
    fence = next;
  }

  async function deliver(readings: readonly LocationObject[]): Promise<void> {
    if (!outlet.isOpen()) return;
    const news = readings.filter((reading) => {
      if (latest && isEcho(latest, reading)) return false;
      latest = reading;
      return true;
    });
    if (news.length === 0) return;
    try {
      await outlet.send(toFixes(news, clock));
    } catch (error) {
      // What was not saved must not silence the readings that repeat it.
      latest = null;
      throw error;
    }
    await upkeep(moveFence);
  }

  async function takeReading(): Promise<boolean> {
    // Leaving a fence means that the system has just found the phone, and iOS may not look again in the background.
    const reading =
      (await getLastKnownPositionAsync({ maxAge: MINUTE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    await deliver([reading]);
    return true;
  }

  /** A reading that outlasts the wait is still delivered when it comes. */
  async function sample(): Promise<boolean> {
    if (!outlet.isOpen()) return false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const waited = new Promise<boolean>((resolve) => {
      timer = setTimeout(() => resolve(false), SAMPLE_WAIT_MS);
    });
    return Promise.race([takeReading().catch(() => false), waited]).finally(() => clearTimeout(timer));
  }

  async function wake(): Promise<boolean> {
    const [found] = await Promise.all([sample(), upkeep(renew)]);
    return found;
  }

  return {
    ...phoneAccess,
    sample,
    onFixes(receive) {
      outlet.connect(receive);
      defineTask<TaskData<{ locations: LocationObject[] }>>(TASKS.updates, ({ data }) =>
        deliver(data?.locations ?? []),
      );
      defineTask<TaskData<{ eventType: GeofencingEventType; region: LocationRegion }>>(
        TASKS.fence,
        async ({ data }) => {
          if (data?.eventType !== GeofencingEventType.Exit) return;
          fence ??= data.region ?? null;
          await wake();
        },
      );
      defineTask(TASKS.periodic, async () =>
        (await wake()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
      );
    },
    start(mode) {
      outlet.open();
      return inTurn(async () => {
        // Android drops its fences when location is switched off, so the next reading sets a new one.
        latest = fence = null;
        const { level, servicesOn } = await phoneAccess.access();
        // iOS would go on in the background, which is not what "while using" allows.
        if (level === 'while-using') await unregister();
        // With no access, registrations are left in place, so that they work again as soon as it is back.
        else if (level === 'always' && servicesOn) await register(mode);
      });
    },
    async stop() {
      await Promise.all([outlet.close(), inTurn(unregister)]);
    },
  };
}

export const phoneLocation = createPhoneLocation(phoneClock);
