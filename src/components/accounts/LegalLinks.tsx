import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../config/layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

export function LegalLinks({
  onOpen,
}: {
  onOpen: (document: LegalDocument) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {LEGAL_DOCUMENTS.map((document) => (
        <Touchable key={document} role="link" onPress={() => onOpen(document)} style={styles.link}>
          <Text variant="caption" color="secondary" style={styles.label}>
            {t(`accounts.legal.${document}.link`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginVertical: -SPACING.md },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
