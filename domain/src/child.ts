import { z } from 'zod';

import { CHILD_LIMITS } from './limits';
import { createTextSchema } from './text';

export const CHILD_COLOURS = ['violet', 'teal', 'blue', 'pink', 'orange', 'green'] as const;

export type ChildColour = (typeof CHILD_COLOURS)[number];

export const childProfileSchema = z.object({
  name: createTextSchema(1, CHILD_LIMITS.maxNameLength, 'child_name_length'),
  schoolYear: z.int().min(CHILD_LIMITS.minSchoolYear).max(CHILD_LIMITS.maxSchoolYear).nullable(),
  colour: z.enum(CHILD_COLOURS),
});

export type ChildProfile = z.infer<typeof childProfileSchema>;

export interface Child extends ChildProfile {
  id: string;
  familyId: string;
  createdAt: Date;
  /** Derived by the functions from the child's rounds. */
  roundCount: number;
  lastPlayedAt: Date | null;
}
