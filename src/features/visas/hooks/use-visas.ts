import { createServiceContext } from '@/providers/service-context';
import type { VisasService } from '../services/visas.service';

export const [VisasContext, useVisasService] = createServiceContext<VisasService>('Visas');
