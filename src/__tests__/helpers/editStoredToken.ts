/** Changes the stored Auth session of a phone, as the passing of time would. */
export function editStoredToken(phone, { claims = {}, expirationTime = undefined }) {
  const { values } = phone.services.storage;
  const key = [...values.keys()].find((name) => name.startsWith('firebase:authUser'));
  const user = JSON.parse(values.get(key));
  // The Auth emulator's tokens are unsigned.
  const [header, payload] = user.stsTokenManager.accessToken.split('.');
  const editedClaims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...claims };
  const editedPayload = Buffer.from(JSON.stringify(editedClaims)).toString('base64url');
  user.stsTokenManager.accessToken = `${header}.${editedPayload}.`;
  user.stsTokenManager.expirationTime = expirationTime ?? user.stsTokenManager.expirationTime;
  values.set(key, JSON.stringify(user));
}
