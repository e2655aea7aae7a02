import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADII, SPACING } from '../config/layout';
import { createThemedStyles, useColors } from '../config/theme';
import { getMaxFontScale, TEXT_STYLES } from '../config/typography';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** True when only screen readers get the label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  hint?: string;
  /** Shows a character count. Longer text is kept, so that validation can refuse it. */
  characterLimit?: number;
  /** Tints the field, as for the correct option. */
  isHighlighted?: boolean;
  /** A control inside the field's end edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  hint,
  characterLimit,
  isHighlighted = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelLine} aria-hidden>
          <Text variant="label" color="secondary" style={styles.label}>
            {label}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="captionStrong"
              color={characterCount > characterLimit ? 'destructive' : 'secondary'}
            >
              {`${characterCount}/${characterLimit}`}
            </Text>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          isHighlighted && styles.highlighted,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.tones.primary.foreground}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {hint !== undefined && errorMessage === undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs + 2 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  highlighted: {
    borderColor: colors.tones.correct.foreground,
    backgroundColor: colors.tones.correct.tint,
  },
  focused: { borderColor: colors.tones.primary.foreground },
  invalid: { borderColor: colors.tones.destructive.foreground },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { textAlignVertical: 'top', paddingTop: SPACING.md + 2 },
}));
