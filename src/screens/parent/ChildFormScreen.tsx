import {
  type Child,
  CHILD_COLOURS,
  type ChildProfile,
  childProfileSchema,
} from '@pagesprout/domain/child';
import { CHILD_LIMITS } from '@pagesprout/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ColourPicker } from '../../components/family/ColourPicker';
import { SchoolYearPicker } from '../../components/family/SchoolYearPicker';
import { FormSection } from '../../components/FormSection';
import { FormTextField } from '../../components/FormTextField';
import { ErrorNotice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../config/layout';
import { useSaveChild } from '../../hooks/useChildActions';
import { useChildren } from '../../hooks/useChildren';
import { useNavigateAfterRender } from '../../hooks/useNavigateAfterRender';
import { createFormResolver } from '../../lib/formResolver';
import type { ParentNavigation, ParentScreenProps } from '../../navigation/parentStack';
import { DeleteChildButton } from './DeleteChildButton';

function getDefaultProfile(siblings: Child[]): ChildProfile {
  const unusedColour = CHILD_COLOURS.find((colour) =>
    siblings.every((sibling) => sibling.colour !== colour),
  );
  return { name: '', schoolYear: null, colour: unusedColour ?? CHILD_COLOURS[0] };
}

interface ChildFormProps {
  childId: string | undefined;
  familyChildren: Child[];
}

function ChildForm({ childId, familyChildren }: ChildFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const { isLeaving, navigateAfterRender } = useNavigateAfterRender();
  const saveChild = useSaveChild(childId);
  // Held from the first render, so that the form outlives the child while it is being deleted.
  const [child] = useState(familyChildren.find(({ id }) => id === childId));
  const { control, handleSubmit, formState } = useForm<ChildProfile>({
    resolver: createFormResolver(childProfileSchema),
    defaultValues: child ? childProfileSchema.parse(child) : getDefaultProfile(familyChildren),
  });
  const [name, colour] = useWatch({ control, name: ['name', 'colour'] });

  const returnHome = (): void => navigateAfterRender(navigation.popToTop);
  const submitForm = handleSubmit(async (profile) => {
    const outcome = await saveChild.run(profile);
    if (outcome.status === 'succeeded') returnHome();
    if (outcome.status === 'failed' && outcome.errorCode === 'child_limit_reached') {
      saveChild.clearError();
      navigation.navigate('Access', { reason: outcome.errorCode });
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(child ? 'family.childForm.editTitle' : 'family.childForm.addTitle')}
          leadingAction="close"
        />
      }
      footer={
        <>
          <ErrorNotice errorCode={saveChild.errorCode} />
          <Button
            label={t('common.save')}
            isLoading={saveChild.isRunning}
            onPress={submitForm}
            testID="child-form-save"
          />
        </>
      }
    >
      <View style={styles.preview}>
        <Avatar name={name} colour={colour} size={80} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('family.childForm.name')}
        hint={t('family.childForm.nameHint')}
        characterLimit={CHILD_LIMITS.maxNameLength}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        autoFocus={!child}
        returnKeyType="done"
        testID="child-form-name"
      />
      <FormSection
        label={t('family.childForm.schoolYear')}
        hint={t('family.childForm.schoolYearHint')}
      >
        <Controller
          control={control}
          name="schoolYear"
          render={({ field }) => <SchoolYearPicker value={field.value} onChange={field.onChange} />}
        />
      </FormSection>
      <FormSection label={t('family.childForm.colour')}>
        <Controller
          control={control}
          name="colour"
          render={({ field }) => <ColourPicker value={field.value} onChange={field.onChange} />}
        />
      </FormSection>
      {child && <DeleteChildButton child={child} onDeleted={returnHome} />}
      <DiscardGuard hasEdits={formState.isDirty && !isLeaving} />
    </Screen>
  );
}

export function ChildFormScreen({ route }: ParentScreenProps<'ChildForm'>): ReactElement {
  const children = useChildren();
  if (children.status !== 'ready') {
    return <PendingScreen liveData={children} header={<ScreenHeader leadingAction="close" />} />;
  }
  return <ChildForm childId={route.params.childId} familyChildren={children.data} />;
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: SPACING.sm },
});
