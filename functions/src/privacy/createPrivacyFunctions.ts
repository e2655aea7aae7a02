import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createPrivacyFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
