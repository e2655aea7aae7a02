import { ROUND_LIMITS } from '@pagesprout/domain/limits';
import type { Material } from '@pagesprout/domain/material';
import { FAIL_REASONS } from '@pagesprout/domain/materialFailure';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { ConceptsCard } from '../../../components/materials/ConceptsCard';
import { formatPageNumbers } from '../../../components/materials/formatting';
import { StatusHeading } from '../../../components/materials/StatusHeading';
import { StepChecklist } from '../../../components/materials/StepChecklist';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { MaterialDetails } from '../../../hooks/materials/useMaterials';

function FailureSummary({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const failCode = material.failCode ?? 'processing_error';
  return (
    <>
      <StatusHeading
        mood="think"
        title={t(`materials.status.failures.${failCode}.title`)}
        message={t(`materials.status.failures.${failCode}.advice`)}
      />
      <Card>
        <Text weight="semibold" color="attention">
          {t('materials.status.reason')}
          <Text>{FAIL_REASONS[failCode]}</Text>
        </Text>
      </Card>
      <Footnote icon="checkmark-circle" tone="correct" message={t('materials.status.notCharged')} />
    </>
  );
}

function ResultNotices({ material, questions }: MaterialDetails): ReactElement {
  const { t } = useTranslation();
  const { unreadablePageNumbers } = material;
  return (
    <>
      {Math.max(material.questionCount, questions.length) < ROUND_LIMITS.baseQuestionCount && (
        <Notice message={t('materials.status.lowYield')} />
      )}
      {unreadablePageNumbers.length > 0 && (
        <Notice
          tone="attention"
          icon="eye-off"
          message={t('materials.status.unreadablePages', {
            count: unreadablePageNumbers.length,
            pages: formatPageNumbers(unreadablePageNumbers),
          })}
        />
      )}
    </>
  );
}

/** Says where a material stands: its progress, its result or why it failed. */
export function StatusSummary(details: MaterialDetails): ReactElement {
  const { t } = useTranslation();
  const { material } = details;
  const { name } = details.child;
  if (material.status === 'failed') return <FailureSummary material={material} />;
  return (
    <>
      {material.status === 'review_ready' ? (
        <>
          <StatusHeading
            mood="cheer"
            title={t('materials.status.ready', { count: material.questionCount })}
            message={t('materials.status.readyDetail')}
          />
          <ResultNotices {...details} />
          <ConceptsCard questions={details.questions} />
        </>
      ) : (
        <>
          <StatusHeading
            mood="think"
            title={t(`materials.status.${material.progress?.stage ?? 'reading'}`, { name })}
            message={t('materials.status.canLeave')}
          />
          <StepChecklist material={material} />
        </>
      )}
      <Footnote
        icon="shield-checkmark"
        tone="correct"
        message={t('materials.status.reassurance', { name })}
      />
    </>
  );
}
