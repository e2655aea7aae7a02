import { z } from 'zod';

import { idSchema } from '../entity';
import { defineCallable } from './callable';

export type AccountErrorCode = 'invalid_credentials' | 'email_in_use' | 'weak_password';

export const deleteChildContract = defineCallable('privacy-deleteChild').withInput(
  z.object({ childId: idSchema }),
);
