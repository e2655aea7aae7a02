import type { AccountServices } from '../../src/services/accounts/accountServices';

export function createDevAccountServices(): AccountServices {
  return {};
}
