import type { Child } from '@pagesprout/domain/child';
import type { QuestionStatus } from '@pagesprout/domain/question';
import type { Subject } from '@pagesprout/domain/subject';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';

import type { ParentScreenProps } from './parentStack';

export type ChildTabParams = {
  Subjects: undefined;
  /** The parameters set the filters. */
  Review:
    | { subjectId?: string; materialId?: string; status?: QuestionStatus; isFlagged?: boolean }
    | undefined;
  Progress: { subjectId?: string } | undefined;
  Devices: undefined;
};

/** A tab of Child Detail renders only once the child and the subjects have loaded. */
export type ChildTabProps<Name extends keyof ChildTabParams> = CompositeScreenProps<
  BottomTabScreenProps<ChildTabParams, Name>,
  ParentScreenProps<'ChildDetail'>
> & { child: Child; subjects: Subject[] };
