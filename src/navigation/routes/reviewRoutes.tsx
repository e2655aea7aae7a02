import { ParentStack } from '../parentStack';

export type ReviewRouteParams = {
  EditQuestion: { childId: string; questionId: string };
  /** Writes a question from a sentence of the material. */
  WriteQuestion: { childId: string; materialId: string };
};

export const reviewRoutes = <ParentStack.Group>{null}</ParentStack.Group>;
