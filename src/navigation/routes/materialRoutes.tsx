import { MaterialStatusScreen } from '../../screens/parent/materials/MaterialStatusScreen';
import { SubjectScreen } from '../../screens/parent/materials/SubjectScreen';
import { UploadMaterialScreen } from '../../screens/parent/materials/UploadMaterialScreen';
import { MODAL_OPTIONS, ParentStack } from '../parentStack';

export type MaterialRouteParams = {
  Subject: { childId: string; subjectId: string };
  UploadMaterial: { childId: string; subjectId?: string };
  MaterialStatus: { childId: string; materialId: string };
};

export const materialRoutes = (
  <ParentStack.Group>
    <ParentStack.Screen name="Subject" component={SubjectScreen} />
    <ParentStack.Screen
      name="UploadMaterial"
      component={UploadMaterialScreen}
      options={MODAL_OPTIONS}
    />
    <ParentStack.Screen name="MaterialStatus" component={MaterialStatusScreen} />
  </ParentStack.Group>
);
