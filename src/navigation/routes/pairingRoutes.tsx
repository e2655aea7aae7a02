import { PairDeviceScreen } from '../../screens/parent/devices/PairDeviceScreen';
import { MODAL_OPTIONS, ParentStack } from '../parentStack';

export type PairingRouteParams = {
  PairDevice: { childId: string };
};

export const pairingRoutes = (
  <ParentStack.Screen name="PairDevice" component={PairDeviceScreen} options={MODAL_OPTIONS} />
);
