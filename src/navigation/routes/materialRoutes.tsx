import { ParentStack } from '../parentStack';

export type MaterialRouteParams = {
  Subject: { childId: string; subjectId: string };
  UploadMaterial: { childId: string; subjectId?: string };
  MaterialStatus: { childId: string; materialId: string };
};

export const materialRoutes = <ParentStack.Group>{null}</ParentStack.Group>;
