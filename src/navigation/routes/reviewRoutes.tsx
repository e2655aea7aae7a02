import { ConceptScreen } from '../../screens/parent/progress/ConceptScreen';
import { EditQuestionScreen } from '../../screens/parent/review/EditQuestionScreen';
import { SourcePageScreen } from '../../screens/parent/review/SourcePageScreen';
import { WriteQuestionScreen } from '../../screens/parent/review/WriteQuestionScreen';
import { MODAL_OPTIONS, ParentStack } from '../parentStack';

export type ReviewRouteParams = {
  EditQuestion: { childId: string; questionId: string };
  /** Writes a question from a sentence of the material. */
  WriteQuestion: { childId: string; materialId: string };
  SourcePage: { childId: string; questionId: string };
  Concept: { childId: string; conceptId: string };
};

export const reviewRoutes = (
  <ParentStack.Group>
    <ParentStack.Screen
      name="EditQuestion"
      component={EditQuestionScreen}
      options={MODAL_OPTIONS}
    />
    <ParentStack.Screen
      name="WriteQuestion"
      component={WriteQuestionScreen}
      options={MODAL_OPTIONS}
    />
    <ParentStack.Screen name="SourcePage" component={SourcePageScreen} />
    <ParentStack.Screen name="Concept" component={ConceptScreen} />
  </ParentStack.Group>
);
