import { SILENCE_NOTICE_ID } from '@/features/tracking/utils/silence-notice';

/** Returns [UTC time, title] for each pending alert, earliest first. */
export function getPendingAlerts({ services }) {
  return [...services.notifier.pending.values()]
    .filter(isAlert)
    .sort((a, b) => a.at - b.at)
    .map(({ at, title }) => [new Date(at).toISOString().slice(0, 16), title]);
}

export function getShownTitles({ services }) {
  return services.notifier.shown.filter(isAlert).map(({ title }) => title);
}

function isAlert({ id }) {
  return id !== SILENCE_NOTICE_ID;
}
