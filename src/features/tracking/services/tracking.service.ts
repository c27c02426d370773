import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';
import type { Settings } from '@/features/settings/types/settings.types';
import type { AccessGrant, CaptureMode, LocationAccess } from '@/services/location/location.types';
import type { Services } from '@/services/services.types';
import { coalesce, createQueue } from '@/utils/queue';
import type { TrackingState } from '../types/tracking.types';
import { healthOf } from '../utils/health';
import { SILENCE_NOTICE_ID, silenceNotice } from '../utils/silence-notice';
import { askedState, readLog, startedAtState } from './tracking-log';
import { mendZoneLag } from './zone-lag';

export interface TrackingService {
  store: StoreApi<TrackingState>;
  /** Starts or stops capture to match the settings, and asks for a fix without waiting for it. */
  resume(): Promise<void>;
  /** Brings the health and the silence reminder in step with the latest fix. */
  publish(): Promise<void>;
  /** Resolves once nothing more can be saved. The settings stay, so the next `resume` follows them again. */
  stop(): Promise<void>;
  setOn(on: boolean): Promise<void>;
  /** Shows the system's prompt, and gives the access that follows. The disclosure must come first. */
  ask(grant: AccessGrant): Promise<LocationAccess>;
  /** Starts capture afresh, and gives whether a fix came. */
  restart(): Promise<boolean>;
  /** Turning the reminder on asks for notifications. Gives whether they are allowed. */
  setReminder(on: boolean): Promise<boolean>;
}

function wantedMode({ onboardingDone, trackingOn, accuracyMode }: Settings): CaptureMode | null {
  return onboardingDone && trackingOn ? accuracyMode : null;
}

export async function createTracking(core: Core, services: Services): Promise<TrackingService> {
  const { db, clock, settings } = core;
  const { location, notifier } = services;
  const mode = (): CaptureMode | null => wantedMode(settings.store.getState());
  const inTurn = createQueue();
  let failed = false;

  async function read(): Promise<TrackingState> {
    const [access, notifications, log] = await Promise.all([
      location.access(),
      notifier.permission(),
      db.read(readLog),
    ]);
    const facts = { ...log, access, failed, wanted: mode() !== null };
    return { ...facts, notifications, health: healthOf(facts, clock.now()) };
  }

  const initial = await read();
  const store = createStore<TrackingState>(() => initial);

  // Stopping waits for the fix being saved, which waits for this, so it must not share `inTurn`.
  const report = coalesce(async () => {
    const state = await read();
    store.setState(state);
    if (!state.wanted || !settings.store.getState().silenceReminder)
      return notifier.cancel(SILENCE_NOTICE_ID);
    if (state.quietSince === null || state.notifications !== 'granted') return;
    const notice = silenceNotice(state.quietSince, clock.readZone());
    if (notice.at > clock.now()) await notifier.schedule(notice);
  });

  async function noteStart(): Promise<void> {
    const startedAt = await db.read(startedAtState.read);
    const began = (await location.access()).level === 'none' ? null : clock.now();
    const next = mode() === null ? null : (startedAt ?? began);
    if (next !== startedAt) await db.write((sql) => startedAtState.write(sql, next));
  }

  async function followSettings(): Promise<void> {
    await inTurn(async () => {
      const wanted = mode();
      failed = await (wanted ? location.start(wanted) : location.stop()).then(
        () => false,
        () => true,
      );
      await noteStart();
    });
    await report();
  }

  async function resume(): Promise<void> {
    await followSettings();
    if (mode()) void location.sample();
  }

  /** For changes that nothing waits on. A failure is tried again when the app next comes to the front. */
  const resumeUnattended = (): void => void resume().catch(() => undefined);
  const stop = (): Promise<void> => inTurn(() => location.stop());

  settings.store.subscribe((now, before) => {
    if (wantedMode(now) !== wantedMode(before)) resumeUnattended();
  });
  // A registration can outlive the settings that asked for it, and a background launch never resumes.
  if (!initial.wanted) resumeUnattended();

  return {
    store,
    resume,
    stop,
    async publish() {
      await Promise.all([report(), mendZoneLag(core)]);
    },
    async setOn(trackingOn) {
      // Stopping comes first, so that no crash can leave capture running behind a switch that says off.
      if (!trackingOn) await stop();
      await settings.update({ trackingOn }).finally(followSettings);
    },
    async ask(grant) {
      await location.request(grant);
      await db.write((sql) => askedState.write(sql, grant));
      await resume();
      return store.getState().access;
    },
    async restart() {
      await followSettings();
      return location.sample();
    },
    async setReminder(silenceReminder) {
      if (silenceReminder) await notifier.requestPermission();
      await settings.update({ silenceReminder });
      await report();
      return store.getState().notifications === 'granted';
    },
  };
}
