import type { ErrorCode } from '@pagesprout/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../config/colors';
import { RADII, SPACING } from '../config/layout';
import { useColors } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Whether screen readers announce the message when it appears. */
  isAlert?: boolean;
}

/** An inline message on a tinted background. */
export function Notice({
  message,
  tone = 'primary',
  icon = 'information-circle',
  isAlert = false,
}: NoticeProps): ReactElement {
  const { tint } = useColors().tones[tone];
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={tone} />
      <Text variant="secondary" weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Says why an action failed. Renders nothing when `errorCode` is null. */
export function ErrorNotice({ errorCode }: { errorCode: ErrorCode | null }): ReactElement | null {
  const { t } = useTranslation();
  if (errorCode === null) return null;
  const icon = errorCode === 'offline' ? 'cloud-offline' : 'alert-circle';
  return <Notice message={t(`errors.${errorCode}`)} tone="destructive" icon={icon} isAlert />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.input },
  message: { flex: 1 },
});
