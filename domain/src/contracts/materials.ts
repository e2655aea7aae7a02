import { z } from 'zod';

import { idSchema } from '../entity';
import { defineCallable } from './callable';

export type MaterialErrorCode = 'upload_limit_reached';

export const getPageImageUrlContract = defineCallable<{ url: string }>(
  'materials-getPageImageUrl',
).withInput(z.object({ childId: idSchema, materialId: idSchema, pageNumber: z.int().min(1) }));
