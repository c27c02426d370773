import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineLocalState } from '@/db/local-state';
import type { Core } from '@/features/days/types/core.types';
import type { SubscriptionsService } from '@/features/subscriptions/services/subscriptions.service';
import { isPaid } from '@/features/subscriptions/utils/entitlement';
import type { VisasService } from '@/features/visas/services/visas.service';
import { activeStatuses } from '@/features/visas/utils/rule-status';
import type { Notice, NotificationPermission } from '@/services/notifier/notifier.types';
import type { Services } from '@/services/services.types';
import { coalesce } from '@/utils/queue';
import type { Alert, AlertLog, ScheduledAlert } from '../types/alert.types';
import { planLapseAlerts } from '../utils/lapse-alerts';
import { planHomeDayAlerts, planQualifiedAlerts } from '../utils/presence-alerts';
import { planRuleAlerts } from '../utils/rule-alerts';
import { getSentDays, scheduleAlerts } from '../utils/schedule-alerts';

interface AlertsState {
  permission: NotificationPermission;
  /**
   * The alerts that this process has scheduled, earliest first. It starts empty, so every launch schedules
   * them again: Android drops an app's alarms when the app is force-stopped.
   */
  pending: readonly ScheduledAlert[];
}

export interface AlertsService {
  store: StoreApi<AlertsState>;
  /** Reconciles the scheduled notifications with the ledger, rules, settings and entitlement. */
  publish(): Promise<void>;
  /** Saves `alertsOn`. Enabling requests notification permission; a refusal leaves the setting on. */
  setEnabled(alertsOn: boolean): Promise<void>;
}

const alertLogState = defineLocalState<AlertLog>('alert-log', { sentDays: {}, pending: [] });

function toNotice({ id, title, body, path }: Alert, at: number | null): Notice {
  return { id, title, body, path, at };
}

function isSameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

export async function createAlerts(
  { db, clock, journal, settings }: Core,
  { notifier }: Pick<Services, 'notifier'>,
  visas: VisasService,
  subscriptions: SubscriptionsService,
): Promise<AlertsService> {
  const initialPermission = await notifier.permission();
  const store = createStore<AlertsState>(() => ({ permission: initialPermission, pending: [] }));
  const writeLog = (log: AlertLog): Promise<void> => db.write((sql) => alertLogState.write(sql, log));

  function planAlerts(permission: NotificationPermission): Alert[] {
    const { alertsOn, alertLeadDays } = settings.store.getState();
    if (!alertsOn || permission !== 'granted') return [];
    const subscription = subscriptions.current();
    const lapseAlerts = planLapseAlerts(subscription, clock);
    if (!isPaid(subscription.standing)) return lapseAlerts;
    const ledger = journal.store.getState();
    const statuses = activeStatuses(ledger, visas.store.getState().rules);
    return [
      ...statuses.flatMap((status) => planRuleAlerts(ledger, status, alertLeadDays)),
      ...planHomeDayAlerts(ledger),
      ...planQualifiedAlerts(ledger),
      ...lapseAlerts,
    ];
  }

  /** Skips alerts whose time has passed: Android's inexact alarms may not have fired yet. */
  async function cancelObsolete(log: AlertLog, pending: ScheduledAlert[], now: number): Promise<void> {
    const pendingIds = new Set(pending.map(({ id }) => id));
    for (const { id, at } of log.pending) {
      if (at > now && !pendingIds.has(id)) await notifier.cancel(id);
    }
  }

  async function schedulePending(pending: ScheduledAlert[]): Promise<void> {
    if (isSameJson(pending, store.getState().pending)) return;
    for (const alert of pending) await notifier.schedule(toNotice(alert, alert.at));
    store.setState({ pending });
  }

  /** Logs each alert before sending it, so a crash cannot repeat it. A rejected alert is unlogged for a retry. */
  async function sendImmediate(alerts: Alert[], initialLog: AlertLog): Promise<void> {
    let log = initialLog;
    for (const alert of alerts) {
      const updatedLog = { ...log, sentDays: { ...log.sentDays, [alert.id]: alert.dueDay } };
      await writeLog(updatedLog);
      try {
        await notifier.schedule(toNotice(alert, null));
      } catch (error) {
        await writeLog(log);
        throw error;
      }
      log = updatedLog;
    }
  }

  async function reconcileAlerts(): Promise<void> {
    const [permission, savedLog] = await Promise.all([notifier.permission(), db.read(alertLogState.read)]);
    store.setState({ permission });

    const now = clock.now();
    const sentDays = getSentDays(savedLog, now);
    const timing = { now, alertHour: settings.store.getState().alertHour, getOffset: clock.readZone() };
    const { immediate, pending } = scheduleAlerts(planAlerts(permission), sentDays, timing);
    const log = { sentDays, pending: pending.map(({ id, dueDay, at }) => ({ id, dueDay, at })) };

    // In this order the log always lists every alert that the OS holds, wherever the process is killed.
    await cancelObsolete(savedLog, pending, now);
    if (!isSameJson(log, savedLog)) await writeLog(log);
    await schedulePending(pending);
    await sendImmediate(immediate, log);
  }

  const publish = coalesce(async () => {
    try {
      await reconcileAlerts();
    } catch (error) {
      // The OS state is unknown after a failure, so the next call schedules every alert again.
      store.setState({ pending: [] });
      throw error;
    }
  });

  return {
    store,
    publish,
    async setEnabled(alertsOn) {
      if (alertsOn) store.setState({ permission: await notifier.requestPermission() });
      await settings.update({ alertsOn });
    },
  };
}
