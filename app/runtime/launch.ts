import { saveFixes } from '@/features/days/services/intake';
import type { Fix } from '@/services/location/fix.types';
import type { Services } from '@/services/services.types';
import { onceAsync } from '@/utils/memoize';
import { createRuntime, type Runtime } from './create-runtime';
import { openCore, openStorage } from './open-core';

export interface Launch {
  /** Opens the app on the first call. After a failure, the next call tries again. */
  runtime: () => Promise<Runtime>;
  /** The way of every captured fix, with or without a screen. */
  capture: (fixes: readonly Fix[]) => Promise<void>;
}

export function launch(services: Services): Launch {
  const storage = onceAsync(() => openStorage(services));
  const runtime = onceAsync(async () =>
    createRuntime(await openCore(await storage(), services.newId), services),
  );

  async function capture(fixes: readonly Fix[]): Promise<void> {
    // The OS allows a background task seconds and never repeats a batch, so saving comes before all else.
    await saveFixes(await storage(), fixes);
    const { core, refresh } = await runtime();
    await core.journal.catchUp();
    await refresh();
  }

  services.location.onFixes(capture);
  return { runtime, capture };
}
