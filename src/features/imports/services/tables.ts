import { array, number, object, string, type ObjectSchema } from 'yup';
import { defineTable } from '@/db/table';
import { daySchema } from '@/utils/field-schemas';
import type { Batch, BatchKind } from '../types/batch.types';

export const batchesTable = defineTable<Batch>('batches', {
  id: 'plain',
  sequence: 'plain',
  kind: 'plain',
  title: 'plain',
  start: 'plain',
  end: 'plain',
  pointCount: 'plain',
  repeats: 'json',
  stayKeys: 'json',
  createdAt: 'plain',
});

const whole = number().integer().min(0).required();

export const batchSchema: ObjectSchema<Batch> = object({
  id: string().required(),
  sequence: whole,
  kind: string<BatchKind>().oneOf(['file', 'photos']).required(),
  title: string().required(),
  start: daySchema.required(),
  end: daySchema.required(),
  pointCount: whole,
  repeats: array(object({ from: whole, to: whole })).required(),
  stayKeys: array(string().required()).required(),
  createdAt: whole,
});
