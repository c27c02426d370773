import { CITIES } from '../../dev/sample/cities';
import { openApp } from './app';

/** Opens the headless app as a Plus subscriber with alerts enabled, at 23:00 UTC on `scenario.today`. */
export async function openPaidApp(scenario = {}, overrides = {}) {
  const app = await openApp(scenario, overrides);
  app.services.billing.tier = 'plus';
  await app.subscriptions.verify();
  await app.alerts.setEnabled(true);
  await app.refresh();
  return app;
}

/** Sets the clock to `isoTime` and delivers the due notifications, without running any app code. */
export function advanceClock({ services }, isoTime) {
  services.clock.instant = Date.parse(isoTime);
  services.notifier.deliver();
}

/** Advances the clock to `isoTime` and runs the background task with one fix in `cityName`. */
export async function captureFix(app, isoTime, cityName) {
  advanceClock(app, isoTime);
  const { lat, lon } = CITIES[cityName];
  await app.capture([{ timestamp: Date.parse(isoTime), lat, lon, accuracyM: 20 }]);
}
