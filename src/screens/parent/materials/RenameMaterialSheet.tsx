import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { type Material, materialTitleSchema } from '@pagesprout/domain/material';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { useRenameMaterial } from '../../../hooks/materials/useMaterials';
import { createFormResolver } from '../../../lib/formResolver';

const titleFormSchema = z.object({ title: materialTitleSchema });

interface RenameMaterialSheetProps {
  material: Material;
  onClose: () => void;
}

export function RenameMaterialSheet({ material, onClose }: RenameMaterialSheetProps): ReactElement {
  const { t } = useTranslation();
  const renameMaterial = useRenameMaterial(material);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(titleFormSchema),
    defaultValues: { title: material.title },
  });
  const submitForm = handleSubmit(async ({ title }) => {
    if ((await renameMaterial.run(title)).status === 'succeeded') onClose();
  });

  return (
    <FormSheet
      title={t('materials.manage.rename')}
      onClose={onClose}
      action={renameMaterial}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      submitTestID="material-sheet-save"
    >
      <FormTextField
        control={control}
        name="title"
        label={t('materials.manage.name')}
        characterLimit={MATERIAL_LIMITS.maxTitleLength}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="material-sheet-title"
      />
    </FormSheet>
  );
}
