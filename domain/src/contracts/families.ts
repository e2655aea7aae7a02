import { z } from 'zod';

import { isTimeZone } from '../calendar';
import { childProfileSchema } from '../child';
import { idSchema } from '../entity';
import { subjectNameSchema } from '../subject';
import { defineCallable } from './callable';

export type FamilyErrorCode =
  'child_limit_reached' | 'subject_name_taken' | 'subject_limit_reached';

export const createFamilyContract = defineCallable<{ familyId: string }>(
  'families-createFamily',
).withInput(z.object({ timeZone: z.string().max(64).refine(isTimeZone) }));

/** The client chooses `childId`, so that repeating a request creates one child. */
export const createChildContract = defineCallable('families-createChild').withInput(
  childProfileSchema.extend({ childId: idSchema }),
);

const subjectInputSchema = z.object({
  childId: idSchema,
  subjectId: idSchema,
  name: subjectNameSchema,
});

/** The client chooses `subjectId`, so that repeating a request creates one subject. */
export const createSubjectContract =
  defineCallable('families-createSubject').withInput(subjectInputSchema);

export const renameSubjectContract =
  defineCallable('families-renameSubject').withInput(subjectInputSchema);
