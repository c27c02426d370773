import { useState } from 'react';
import { useAction } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useServices } from '@/providers/services.context';
import { exportReport } from '../services/reports.service';
import type { ReportFile } from '../types/report.types';

interface ExportState {
  /** Builds, saves and shares a file. Never rejects: a failure sets `hasFailed`. */
  exportFile: (buildFile: () => Promise<ReportFile>) => Promise<unknown>;
  isExporting: boolean;
  hasFailed: boolean;
}

export function useExport(onExported?: () => void): ExportState {
  const core = useCore();
  const { exports: files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const action = useAction(async (buildFile: () => Promise<ReportFile>) => {
    setHasFailed(false);
    try {
      await exportReport(core, files, await buildFile());
    } catch {
      setHasFailed(true);
      return;
    }
    onExported?.();
  });
  return { exportFile: action.run, isExporting: action.busy, hasFailed };
}
