import { MAX_DEVICE_LABEL_LENGTH } from '@pagesprout/domain/device';
import { normalizeText } from '@pagesprout/domain/text';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';

/** Returns the name under which the parent sees this device. */
export function useDeviceLabel(): string {
  const { t } = useTranslation();
  const label = normalizeText(useServices().deviceLabel ?? '').slice(0, MAX_DEVICE_LABEL_LENGTH);
  return label || t('pairing.devices.defaultLabel');
}
