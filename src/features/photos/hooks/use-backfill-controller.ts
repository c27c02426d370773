import { useEffect, useState } from 'react';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useServices } from '@/providers/services.context';
import { createBackfillController, type BackfillController } from '../services/backfill-controller';

/** Creates a controller for the component's lifetime. Unmounting aborts a running scan. */
export function useBackfillController(): BackfillController {
  const core = useCore();
  const { photos } = useServices();
  const [controller] = useState(() => createBackfillController(core, photos));
  useEffect(() => controller.resetBackfill, [controller]);
  return controller;
}
