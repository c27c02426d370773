import { createServiceContext } from '@/providers/service-context';
import type { AlertsService } from '../services/alerts.service';

export const [AlertsContext, useAlertsService] = createServiceContext<AlertsService>('Alerts');
