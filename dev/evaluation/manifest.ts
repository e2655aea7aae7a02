import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

const documentSchema = z.object({
  file: z.string(),
  genre: z.string(),
  schoolYear: z.number().nullish(),
});

const photoSchema = z.object({
  file: z.string(),
  groundTruth: z.string(),
  expectedReadable: z.boolean(),
});

export type DocumentEntry = z.infer<typeof documentSchema>;
export type PhotoEntry = z.infer<typeof photoSchema>;

const manifestSchema = z.union([
  z
    .array(documentSchema)
    .min(1)
    .transform((entries) => ({ type: 'documents' as const, entries })),
  z
    .array(photoSchema)
    .min(1)
    .transform((entries) => ({ type: 'photos' as const, entries })),
]);

export async function readManifest(directory: string): Promise<z.infer<typeof manifestSchema>> {
  const manifestPath = path.join(directory, 'manifest.json');
  const result = manifestSchema.safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (result.success) return result.data;
  throw new Error(
    `${manifestPath} must list documents { file, genre, schoolYear } or photos { file, groundTruth, expectedReadable }`,
  );
}
