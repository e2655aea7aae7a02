import type { Child } from '@pagesprout/domain/child';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PairingOfferCard } from '../../../components/childMode/PairingOfferCard';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { LiveContent } from '../../../components/LiveContent';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useHasPassword } from '../../../hooks/accounts/useHasPassword';
import { useCountdown } from '../../../hooks/childMode/useCountdown';
import {
  type TimedPairingOffer,
  usePairedDevices,
  usePairingOffer,
} from '../../../hooks/childMode/useDevices';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useChild } from '../../../hooks/useChildren';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { SetPasswordSheet } from '../account/SetPasswordSheet';
import { PlayHereButton } from './PlayHereButton';

const SKELETON_HEIGHTS = [420];

function PairDeviceHeader(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t('pairing.devices.pair')} leadingAction="close" />;
}

function OpenOffer({ offer, child }: { offer: TimedPairingOffer; child: Child }): ReactElement {
  const { name } = child;
  const { t } = useTranslation();
  const remainingMs = useCountdown(offer.expiresAt);
  useAnnouncement(remainingMs === 0 ? t('errors.code_expired') : null);
  if (remainingMs === 0) {
    const message = t('pairing.offer.expiredMessage', { name });
    return <EmptyState mood="think" title={t('errors.code_expired')} message={message} />;
  }
  return (
    <>
      <Text color="secondary" isCentered>
        {t('pairing.offer.instruction', { name })}
        <Text weight="semibold">{t('pairing.offer.instructionButton')}</Text>.
      </Text>
      <PairingOfferCard offer={offer} remainingMs={remainingMs} />
      <Footnote
        icon="lock-closed"
        tone="neutral"
        message={t('pairing.offer.singleUse', { name })}
      />
      <PlayHereButton child={child} variant="text" label={t('pairing.offer.playHere')} />
    </>
  );
}

/** Becomes the primary action once `offer` has expired. */
function RenewButton({
  offer,
  onPress,
}: {
  offer: TimedPairingOffer;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const variant = useCountdown(offer.expiresAt) === 0 ? 'filled' : 'outline';
  return <Button label={t('pairing.offer.newCode')} variant={variant} onPress={onPress} />;
}

function OfferScreen({ child }: { child: Child }): ReactElement {
  const { id, name } = child;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offer, renewOffer } = usePairingOffer(id);
  const device = usePairedDevices(id).data?.find((item) => item.id === offer.data?.deviceId);
  const pairedTitle = device ? t('pairing.offer.pairedTitle', { label: device.label }) : null;
  useAnnouncement(pairedTitle);

  const footer = device ? (
    <Button label={t('common.done')} onPress={navigation.goBack} testID="pair-device-done" />
  ) : (
    offer.status === 'ready' && <RenewButton offer={offer.data} onPress={renewOffer} />
  );
  return (
    <Screen header={<PairDeviceHeader />} footer={footer} testID="pair-device-screen">
      {pairedTitle ? (
        <EmptyState
          mood="cheer"
          title={pairedTitle}
          message={t('pairing.offer.pairedMessage', { name })}
        />
      ) : (
        <LiveContent liveData={offer} skeletonHeights={SKELETON_HEIGHTS}>
          {(timedOffer) => <OpenOffer offer={timedOffer} child={child} />}
        </LiveContent>
      )}
    </Screen>
  );
}

export function PairDeviceScreen({
  route,
  navigation,
}: ParentScreenProps<'PairDevice'>): ReactElement {
  const child = useChild(route.params.childId);
  const hasPassword = useHasPassword();
  if (child.status === 'ready' && hasPassword) return <OfferScreen child={child.data} />;
  return (
    <>
      <PendingScreen
        liveData={child}
        header={<PairDeviceHeader />}
        skeletonHeights={SKELETON_HEIGHTS}
      />
      {/* Saving the password changes `hasPassword`, which replaces the sheet with the offer. */}
      {!hasPassword && <SetPasswordSheet onDone={() => undefined} onClose={navigation.goBack} />}
    </>
  );
}
