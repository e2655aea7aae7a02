import type { Environment } from '../../config/environment';
import type { AccountServices } from './accountServices';

export function createAccountServices(_environment: Environment): AccountServices {
  return {};
}
