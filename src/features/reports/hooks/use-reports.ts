import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useAsync, type Async } from '@/hooks/use-async';
import { listReports } from '../services/reports.service';
import type { Report } from '../types/report.types';

/** Loads the saved reports, and reloads them whenever the screen regains focus. */
export function useReports(): Async<Report[]> {
  const navigation = useNavigation();
  const { db } = useCore();
  const reports = useAsync(useCallback(() => listReports(db), [db]));
  const { reload } = reports;
  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);
  return reports;
}
