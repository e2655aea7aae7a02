import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createPairingFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
