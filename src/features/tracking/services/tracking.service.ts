import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';
import type { Settings } from '@/features/settings/types/settings.types';
import type { AccessGrant, CaptureMode, LocationAccess } from '@/services/location/location.types';
import type { Services } from '@/services/services.types';
import { UserError } from '@/utils/errors';
import { coalesce, createQueue } from '@/utils/queue';
import type { TrackingState } from '../types/tracking.types';
import { getHealth } from '../utils/health';
import { createSilenceNotice, SILENCE_NOTICE_ID } from '../utils/silence-notice';
import { lastRequestedGrantState, readTrackingLog, startedAtState } from './tracking-log';
import { correctZoneLag } from './zone-lag';

export interface TrackingService {
  store: StoreApi<TrackingState>;
  /** Starts or stops capture to match the settings, and requests a fix without awaiting it. */
  resume(): Promise<void>;
  /** Updates the health, the silence reminder and lagging time zone offsets. Called after every change. */
  publish(): Promise<void>;
  /** With `isOn` false, resolves once no further fix can be saved. */
  setOn(isOn: boolean): Promise<void>;
  /** Shows the OS prompt and returns the resulting access. The caller must show the disclosure first. */
  requestAccess(grant: AccessGrant): Promise<LocationAccess>;
  /** Renews the registrations, and returns whether a fix arrived. Rejects if the OS refuses them. */
  restart(): Promise<boolean>;
  /** With `isOn` true, requests the notification permission. Returns whether it is granted. */
  setReminder(isOn: boolean): Promise<boolean>;
}

/** Returns null when the settings disable capture. */
function getCaptureMode({ onboardingDone, trackingOn, accuracyMode }: Settings): CaptureMode | null {
  return onboardingDone && trackingOn ? accuracyMode : null;
}

export async function createTracking(core: Core, services: Services): Promise<TrackingService> {
  const { db, clock, settings } = core;
  const { location, notifier } = services;
  const getMode = (): CaptureMode | null => getCaptureMode(settings.store.getState());
  const enqueue = createQueue();
  let hasStartFailed = false;

  async function readState(): Promise<TrackingState> {
    const [access, notificationPermission, log] = await Promise.all([
      location.getAccess(),
      notifier.permission(),
      db.read(readTrackingLog),
    ]);
    const inputs = { ...log, access, hasStartFailed, isEnabled: getMode() !== null };
    return { ...inputs, notificationPermission, health: getHealth(inputs, clock.now()) };
  }

  const initialState = await readState();
  const store = createStore<TrackingState>(() => initialState);

  async function updateReminder(state: TrackingState): Promise<void> {
    if (!state.isEnabled || !settings.store.getState().silenceReminder) {
      await notifier.cancel(SILENCE_NOTICE_ID);
    } else if (state.silentSince !== null && state.notificationPermission === 'granted') {
      const notice = createSilenceNotice(state.silentSince, clock.readZone());
      if (notice.at > clock.now()) await notifier.schedule(notice);
    }
  }

  // Must not use `enqueue`: a queued `location.stop` awaits the fix handler, which awaits this function.
  const publishState = coalesce(async () => {
    const state = await readState();
    store.setState(state);
    await updateReminder(state);
  });

  async function updateStartedAt(): Promise<void> {
    const startedAt = await db.read(startedAtState.read);
    if (getMode() === null) {
      if (startedAt !== null) await db.write((sql) => startedAtState.write(sql, null));
    } else if (startedAt === null && (await location.getAccess()).level !== 'none') {
      await db.write((sql) => startedAtState.write(sql, clock.now()));
    }
  }

  async function applySettings(): Promise<void> {
    await enqueue(async () => {
      const mode = getMode();
      try {
        await (mode ? location.start(mode) : location.stop());
        hasStartFailed = false;
      } catch {
        hasStartFailed = true;
      }
      await updateStartedAt();
    });
    await publishState();
  }

  async function resume(): Promise<void> {
    await applySettings();
    if (getMode()) void location.samplePosition();
  }

  /** Errors are ignored, because `resume` runs again whenever the app enters the foreground. */
  function resumeDetached(): void {
    resume().catch(() => undefined);
  }

  settings.store.subscribe((current, previous) => {
    if (getCaptureMode(current) !== getCaptureMode(previous)) resumeDetached();
  });
  // A registration can outlive the setting that enabled it, and a headless launch never calls `resume`.
  if (!initialState.isEnabled) resumeDetached();

  return {
    store,
    resume,
    async publish() {
      await Promise.all([publishState(), correctZoneLag(core)]);
    },
    async setOn(trackingOn) {
      // Stop before the write, so that a crash cannot leave capture running with `trackingOn` false.
      if (!trackingOn) await enqueue(() => location.stop());
      await settings.update({ trackingOn }).finally(applySettings);
    },
    async requestAccess(grant) {
      await location.requestAccess(grant);
      await db.write((sql) => lastRequestedGrantState.write(sql, grant));
      await resume();
      return store.getState().access;
    },
    async restart() {
      await applySettings();
      if (hasStartFailed) throw new UserError('Tracking still couldn’t start. Restart your phone.');
      return location.samplePosition();
    },
    async setReminder(silenceReminder) {
      if (silenceReminder) await notifier.requestPermission();
      await settings.update({ silenceReminder });
      await publishState();
      return store.getState().notificationPermission === 'granted';
    },
  };
}
