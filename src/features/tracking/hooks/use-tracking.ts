import { useStore } from 'zustand';
import { createServiceContext } from '@/providers/service-context';
import type { TrackingService } from '../services/tracking.service';
import type { TrackingState } from '../types/tracking.types';

export const [TrackingContext, useTrackingService] = createServiceContext<TrackingService>('Tracking');

export function useTracking(): TrackingState {
  return useStore(useTrackingService().store);
}
