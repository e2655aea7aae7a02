import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createNotificationFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
