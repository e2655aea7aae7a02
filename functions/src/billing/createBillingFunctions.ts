import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createBillingFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
