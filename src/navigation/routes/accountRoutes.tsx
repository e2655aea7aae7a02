import { ParentStack } from '../parentStack';

export type AccountRouteParams = {
  Settings: undefined;
  /** A purchase that removes `reason` returns to the previous screen. */
  Access: { reason?: 'child_limit_reached' | 'upload_limit_reached' };
};

export const accountRoutes = <ParentStack.Group>{null}</ParentStack.Group>;
