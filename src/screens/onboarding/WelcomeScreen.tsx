import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WelcomeIllustration } from '../../components/accounts/WelcomeIllustration';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';
import { useSession } from '../../context/SessionContext';
import type { OnboardingScreenProps } from '../../navigation/onboardingStack';

export function WelcomeScreen({ navigation }: OnboardingScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const wasFamilyDeleted = useSession((state) => state.wasFamilyDeleted);
  const { isTablet, isLargeText } = useWindowTraits();
  return (
    <Screen testID="welcome-screen">
      <Text variant="headline" color="round" isCentered style={styles.wordmark}>
        {t('accounts.welcome.wordmarkStart')}
        <Text variant="headline" color="green">
          {t('accounts.welcome.wordmarkEnd')}
        </Text>
      </Text>
      {wasFamilyDeleted && (
        <Notice
          message={t('accounts.welcome.deleted')}
          tone="correct"
          icon="checkmark-circle"
          isAlert
        />
      )}
      {!isLargeText && <WelcomeIllustration />}
      <View style={[styles.introduction, { maxWidth: isTablet ? 460 : 330 }]}>
        <Text variant={isTablet ? 'titleLarge' : 'title'} color="round" role="heading" isCentered>
          {t('accounts.welcome.title')}
        </Text>
        <Text variant={isTablet ? 'bodyLarge' : 'body'} color="secondary" isCentered>
          {t('accounts.welcome.message')}
        </Text>
      </View>
      <Button
        label={t('accounts.welcome.parent')}
        onPress={() => navigation.navigate('Auth')}
        testID="welcome-parent"
      />
      <Button
        label={t('accounts.welcome.childDevice')}
        variant="outline"
        onPress={() => navigation.navigate('Pair')}
        testID="welcome-child-device"
      />
      <Text variant="caption" color="secondary" isCentered>
        {t('common.educationalNotice')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginTop: SPACING.xs },
  introduction: {
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
