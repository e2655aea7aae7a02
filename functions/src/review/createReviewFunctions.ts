import type { Dependencies } from '../dependencies';
import type { FunctionGroup } from '../lib/functionGroup';

export function createReviewFunctions(_dependencies: Dependencies): FunctionGroup {
  return {};
}
