import type { ReactElement } from 'react';

import { useColors } from '../../config/theme';
import { Text, type TextProps } from '../Text';

/** Returns the index of `phrase` in `text` as whole words, ignoring case, or -1. */
function findPhrase(text: string, phrase: string): number {
  if (phrase === '') return -1;
  const literal = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return text.search(new RegExp(`(?<![a-zà-ž\\d])${literal}(?![a-zà-ž\\d])`, 'i'));
}

interface HighlightedTextProps extends TextProps {
  text: string;
  /** Its first occurrence, if there is one, is highlighted. */
  phrase: string;
}

export function HighlightedText({
  text,
  phrase,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const backgroundColor = useColors().highlight;
  const start = findPhrase(text, phrase);
  if (start === -1) return <Text {...textProps}>{text}</Text>;

  const end = start + phrase.length;
  return (
    <Text {...textProps}>
      {text.slice(0, start)}
      <Text variant={textProps.variant} style={{ backgroundColor }} testID="highlighted-phrase">
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </Text>
  );
}
