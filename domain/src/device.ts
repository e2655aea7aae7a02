export interface Device {
  id: string;
  childId: string;
  label: string;
  deviceTokenHash: string;
  pairedAt: Date;
  lastSeenAt: Date;
  revoked: boolean;
}
