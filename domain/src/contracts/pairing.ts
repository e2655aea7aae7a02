export type PairingErrorCode = 'device_revoked';
