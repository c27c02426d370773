import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from '@/features/days/hooks/use-ledger';
import {
  createImportController,
  type ImportController,
  type ImportState,
} from '../services/import-controller';

/** Creates a controller for the component's lifetime. Unmounting aborts a running import. */
export function useImportController(): ImportState & { controller: ImportController } {
  const core = useCore();
  const [controller] = useState(() => createImportController(core));
  const state = useStore(controller.store);
  useEffect(() => controller.resetImport, [controller]);
  return { ...state, controller };
}
