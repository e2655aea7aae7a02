import type { NotificationMessage, Notifier } from '@pagesprout/functions/notifications/notifier';

export interface FakeNotifier extends Notifier {
  listMessages(familyId: string): Promise<NotificationMessage[]>;
  listRegistrations(familyId: string): Promise<{ installationId: string }[]>;
}

/** Returns a notifier that records its calls on the fakes' server at `fakesUrl`. */
export function createFakeNotifier(fakesUrl: string): FakeNotifier {
  async function addRecord(path: string, record: object): Promise<void> {
    await fetch(`${fakesUrl}/notifications/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(record),
    });
  }

  async function listRecords<Item>(path: string): Promise<Item[]> {
    return (await (await fetch(`${fakesUrl}/notifications/${path}`)).json()) as Item[];
  }

  return {
    register: (familyId, installationId) =>
      addRecord(`${familyId}/registrations`, { installationId }),
    send: (familyId, message) => addRecord(`${familyId}/messages`, message),
    listMessages: (familyId) => listRecords(`${familyId}/messages`),
    listRegistrations: (familyId) => listRecords(`${familyId}/registrations`),
  };
}
