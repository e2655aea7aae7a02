import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import type { QuestionContent } from '@pagesprout/domain/question';
import { removeOption } from '@pagesprout/domain/questionContent';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../config/layout';
import { getValidationMessage } from '../../i18n/getValidationMessage';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { FormSection } from '../FormSection';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { WRAPPING_FIELD_PROPS } from './wrappingFieldProps';

/** The options of the enclosing question form. They can be removed down to one. */
export function OptionFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<QuestionContent>();
  const { errors, isSubmitted } = useFormState({ control });
  const [options, correctIndex] = useWatch({ control, name: ['options', 'correctIndex'] });

  function updateOptions(
    changes: Partial<Pick<QuestionContent, 'options' | 'correctIndex'>>,
  ): void {
    setValue('options', changes.options ?? options, { shouldDirty: true });
    setValue('correctIndex', changes.correctIndex ?? correctIndex, { shouldDirty: true });
    if (isSubmitted) void trigger();
  }

  function updateOptionText(changedIndex: number, text: string): void {
    updateOptions({ options: options.map((old, index) => (index === changedIndex ? text : old)) });
  }

  return (
    <FormSection label={t('review.editor.options')}>
      {options.map((option, index) => {
        const isCorrect = index === correctIndex;
        const number = index + 1;
        return (
          <View key={index} style={styles.row}>
            <Touchable
              role="radio"
              aria-checked={isCorrect}
              aria-label={t('review.editor.markCorrect', { number })}
              onPress={() => updateOptions({ correctIndex: index })}
              style={[styles.radio, styles.control]}
            >
              <Icon
                name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
                size={28}
                color={isCorrect ? 'correct' : 'secondary'}
              />
            </Touchable>
            <View style={styles.field}>
              <TextField
                {...WRAPPING_FIELD_PROPS}
                label={t('review.editor.option', { number })}
                isLabelHidden
                placeholder={t('review.editor.option', { number })}
                value={option}
                onChangeText={(text) => updateOptionText(index, text)}
                isHighlighted={isCorrect}
                errorMessage={getValidationMessage(errors.options?.[index])}
                autoCapitalize="none"
                testID={`editor-option-${number}`}
              />
            </View>
            <IconButton
              icon="close-circle-outline"
              color="secondary"
              label={t('review.editor.removeOption', { number })}
              isDisabled={options.length === 1}
              onPress={() => updateOptions(removeOption({ options, correctIndex }, index))}
              style={styles.control}
            />
          </View>
        );
      })}
      <FieldError
        message={
          getValidationMessage(errors.options?.root ?? errors.options) ??
          getValidationMessage(errors.correctIndex)
        }
      />
      {options.length < QUESTION_LIMITS.maxOptionCount && (
        <Button
          label={t('review.editor.addOption')}
          icon="add"
          variant="dashed"
          size="compact"
          onPress={() => updateOptions({ options: [...options, ''] })}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: -SPACING.sm },
  control: { marginTop: SPACING.xs },
  radio: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: { flex: 1 },
});
