import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LegalDocument } from '../../components/accounts/LegalNote';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';

export interface LegalParams {
  document: LegalDocument;
}

/** A route of both the onboarding and the parent navigator. */
export function LegalScreen({ route }: { route: { params: LegalParams } }): ReactElement {
  const { t } = useTranslation();
  const { title, sections } = t(`accounts.legal.${route.params.document}`, { returnObjects: true });
  return (
    <Screen
      header={<ScreenHeader title={title} leadingAction="close" />}
      hasOfflineBanner={false}
      testID="legal-screen"
    >
      {Object.values(sections).map(({ heading, body }) => (
        <Card key={heading} style={styles.section}>
          <Text variant="bodyStrong" role="heading">
            {heading}
          </Text>
          <Text variant="secondary" color="secondary">
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
