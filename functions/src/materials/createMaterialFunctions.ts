import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createMaterialFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
