import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createProgressFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
