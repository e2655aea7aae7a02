import type { Child } from '@pagesprout/domain/child';
import { CONCEPT_GROUPS } from '@pagesprout/domain/progress';
import type { Subject } from '@pagesprout/domain/subject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { ChildTabScreen } from '../../../components/family/ChildTabScreen';
import { LiveContent } from '../../../components/LiveContent';
import { AccuracyChart } from '../../../components/progress/AccuracyChart';
import { AccuracySummary } from '../../../components/progress/AccuracySummary';
import { ConceptSection } from '../../../components/progress/ConceptSection';
import { LastSync } from '../../../components/progress/LastSync';
import { RecentRounds } from '../../../components/progress/RecentRounds';
import { useSubjectProgress } from '../../../hooks/progress/useProgress';
import { useFamily } from '../../../hooks/useFamily';
import type { ChildTabProps } from '../../../navigation/childTabs';
import type { ParentNavigation } from '../../../navigation/parentStack';
import { NoRoundsState } from './NoRoundsState';

const SKELETON_HEIGHTS = [236, 72, 72];

interface SubjectReportProps {
  child: Child;
  subject: Subject;
  timeZone: string;
}

function SubjectReport({ child, subject, timeZone }: SubjectReportProps): ReactElement {
  const navigation = useNavigation<ParentNavigation>();
  const liveProgress = useSubjectProgress(child.id, subject.id, timeZone);

  return (
    <LiveContent liveData={liveProgress} skeletonHeights={SKELETON_HEIGHTS}>
      {(progress) => {
        const { chartDays, rounds, devices } = progress;
        if (subject.firstAttemptTotal === 0 && rounds.length === 0) {
          return (
            <NoRoundsState child={child} subject={subject} hasPairedDevice={devices.length > 0} />
          );
        }
        return (
          <>
            <Card>
              <AccuracySummary counts={subject} />
              <AccuracyChart days={chartDays} />
            </Card>
            {CONCEPT_GROUPS.map((group) => (
              <ConceptSection
                key={group}
                group={group}
                concepts={progress[group]}
                onOpen={({ id }) =>
                  navigation.navigate('Concept', { childId: child.id, conceptId: id })
                }
              />
            ))}
            <RecentRounds rounds={rounds} />
            <LastSync devices={devices} />
          </>
        );
      }}
    </LiveContent>
  );
}

export function ProgressTab({
  child,
  subjects,
  route,
  navigation,
}: ChildTabProps<'Progress'>): ReactElement {
  const family = useFamily();
  const subject =
    subjects.find(({ id }) => id === route.params?.subjectId) ??
    subjects.find(({ firstAttemptTotal }) => firstAttemptTotal > 0) ??
    subjects[0];

  if (!subject) {
    return (
      <ChildTabScreen child={child} testID="progress-screen">
        <NoRoundsState child={child} />
      </ChildTabScreen>
    );
  }
  return (
    <ChildTabScreen child={child} testID="progress-screen">
      <ChipRow>
        {subjects.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === subject.id}
            onPress={() => navigation.setParams({ subjectId: id })}
          />
        ))}
      </ChipRow>
      <LiveContent liveData={family} skeletonHeights={SKELETON_HEIGHTS}>
        {({ timeZone }) => <SubjectReport child={child} subject={subject} timeZone={timeZone} />}
      </LiveContent>
    </ChildTabScreen>
  );
}
