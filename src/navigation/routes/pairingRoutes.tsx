import { ParentStack } from '../parentStack';

export type PairingRouteParams = {
  PairDevice: { childId: string };
};

export const pairingRoutes = <ParentStack.Group>{null}</ParentStack.Group>;
