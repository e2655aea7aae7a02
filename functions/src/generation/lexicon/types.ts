import type { z } from 'zod';

import type { contrastSetSchema, lexiconTermSchema } from './lexiconSchema';

export type LexiconTerm = z.infer<typeof lexiconTermSchema>;

/** Terms that are taught against each other and that exclude each other. */
export type ContrastSet = z.infer<typeof contrastSetSchema>;
