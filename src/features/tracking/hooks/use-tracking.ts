import { createServiceContext } from '@/providers/service-context';
import type { TrackingService } from '../services/tracking.service';

export const [TrackingContext, useTrackingService] = createServiceContext<TrackingService>('Tracking');
