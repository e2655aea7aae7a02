import * as logger from 'firebase-functions/logger';

export type NotificationMessage =
  | { type: 'questions_ready'; childId: string; materialId: string; questionCount: number }
  | { type: 'processing_failed'; childId: string; materialId: string }
  | { type: 'device_paired'; childId: string; deviceId: string }
  | { type: 'export_ready'; exportJobId: string };

export interface Notifier {
  /** Records that `installationId` belongs to the parent of `familyId`. */
  register(familyId: string, installationId: string): Promise<void>;
  send(familyId: string, message: NotificationMessage): Promise<void>;
}

/** Sends `message` to the parent of `familyId`. A failed send is dropped. */
export async function notifyParent(
  notifier: Notifier,
  familyId: string,
  message: NotificationMessage,
): Promise<void> {
  try {
    await notifier.send(familyId, message);
  } catch (error) {
    logger.debug(`Dropped a notification of type ${message.type}`, error);
  }
}
