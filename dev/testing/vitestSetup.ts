import { afterAll } from 'vitest';

import { closeTestClients } from './clients';

afterAll(closeTestClients);
