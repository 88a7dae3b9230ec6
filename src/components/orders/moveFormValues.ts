import type { z } from 'zod';
import {
  statusChangeSchema,
  type Order,
  type StatusChange,
  type StatusChangeInput,
} from '../../../domain/orders';
import { uploadedPathsSchema, type DraftPhoto } from '../../utils/draftPhoto';
import { createPastDateCheck } from './shopDates';

export interface MoveFormValues extends StatusChangeInput {
  photos: DraftPhoto[];
}

export function createMoveFormSchema(order: Order): z.ZodType<StatusChange, MoveFormValues> {
  return statusChangeSchema
    .safeExtend({
      dueDate: statusChangeSchema.shape.dueDate.superRefine(createPastDateCheck(order)),
      photos: uploadedPathsSchema,
    })
    .transform(({ photos, ...change }) => ({ ...change, photoUrl: photos[0] ?? null }));
}
