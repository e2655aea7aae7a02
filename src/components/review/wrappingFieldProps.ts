import type { TextInputProps } from 'react-native';

/** For one paragraph of text: the field grows as it wraps, and Return closes the keyboard. */
export const WRAPPING_FIELD_PROPS = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} as const satisfies TextInputProps;
