import { useCallback } from 'react';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { useAsync, type Async } from '@/hooks/use-async';
import { useServices } from '@/providers/services.context';
import type { MapTrip, Scene } from '../types/map.types';

/** Loads the scene for a trip, and reloads it when the ledger changes. */
export function useScene({ country, start, end }: MapTrip): Async<Scene> {
  const core = useCore();
  const ledger = useLedger();
  const { assets } = useServices();
  return useAsync(
    useCallback(async () => {
      // The dynamic import keeps d3-geo from being evaluated at start-up.
      const { loadScene } = await import('../services/scene.service');
      return loadScene(core, assets, ledger, { country, start, end });
    }, [core, assets, ledger, country, start, end]),
  );
}
