import express, { Router } from 'express';

/** Returns the routes that record and list each family's `registrations` and `messages`. */
export function createNotificationRouter(): Router {
  const recordsByPath = new Map<string, unknown[]>();
  return Router()
    .post('/:familyId/:recordType', express.json(), (request, response) => {
      recordsByPath.set(request.path, [...(recordsByPath.get(request.path) ?? []), request.body]);
      response.sendStatus(204);
    })
    .get('/:familyId/:recordType', (request, response) => {
      response.json(recordsByPath.get(request.path) ?? []);
    });
}
