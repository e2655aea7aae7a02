import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../config/layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

interface LegalNoteProps {
  message: string;
  onOpen: (document: LegalDocument) => void;
}

/** Small print, with links to the terms and the privacy notice. */
export function LegalNote({ message, onOpen }: LegalNoteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Text variant="caption" color="secondary" isCentered>
        {message}
      </Text>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            onPress={() => onOpen(document)}
            style={styles.link}
          >
            <Text variant="caption" color="secondary" style={styles.label}>
              {t(`accounts.legal.${document}.link`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets are taller than their text, so they overlap the neighbouring space.
  note: { marginBottom: -SPACING.md },
  links: { flexDirection: 'row', justifyContent: 'center', marginTop: -SPACING.sm },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
