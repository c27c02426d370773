import type { Services } from '@/services/services.types';
import { createServiceContext } from './service-context';

export const [ServicesContext, useServices] = createServiceContext<Services>('Services');
