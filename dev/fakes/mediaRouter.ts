import { randomUUID } from 'node:crypto';

import express, { type Response, Router } from 'express';

interface StoredFile {
  bytes: Buffer;
  contentType: string;
}

function isWithin(fileRef: string, path: string): boolean {
  return fileRef === path || fileRef.startsWith(`${path}/`);
}

/** Returns the routes of the in-memory media store. A `path` query parameter names a file. */
export function createMediaRouter(): Router {
  const files = new Map<string, StoredFile>();
  const links = new Map<string, { fileRef: string; expiresAt: number }>();
  const failingMethodsByPath = new Map<string, string>();

  function findFileRefs(path: string): string[] {
    return [...files.keys()].filter((key) => isWithin(key, path));
  }

  function sendFile(response: Response, file: StoredFile | undefined): void {
    if (file) response.type(file.contentType).send(file.bytes);
    else response.sendStatus(404);
  }

  return Router()
    .put('/outages', (request, response) => {
      failingMethodsByPath.set(String(request.query.path), String(request.query.method));
      response.sendStatus(204);
    })
    .delete('/outages', (request, response) => {
      failingMethodsByPath.delete(String(request.query.path));
      response.sendStatus(204);
    })
    .all('/file', (request, _response, next) => {
      const isFailing = [...failingMethodsByPath].some(
        ([path, method]) => method === request.method && isWithin(String(request.query.path), path),
      );
      if (isFailing) request.socket.destroy();
      else next();
    })
    .put('/file', express.raw({ type: () => true, limit: '40mb' }), (request, response) => {
      const contentType = request.get('content-type') ?? 'application/octet-stream';
      files.set(String(request.query.path), { bytes: request.body, contentType });
      response.sendStatus(204);
    })
    .get('/file', (request, response) => sendFile(response, files.get(String(request.query.path))))
    .get('/files', (request, response) => {
      response.json(findFileRefs(String(request.query.path)));
    })
    .delete('/files', (request, response) => {
      for (const fileRef of findFileRefs(String(request.query.path))) files.delete(fileRef);
      response.sendStatus(204);
    })
    .post('/links', (request, response) => {
      const token = randomUUID();
      const { path, expiresAt } = request.query;
      links.set(token, { fileRef: String(path), expiresAt: Number(expiresAt) });
      response.send(token);
    })
    .get('/links/:token', (request, response) => {
      const link = links.get(request.params.token);
      response.set('Access-Control-Allow-Origin', '*');
      sendFile(response, link && link.expiresAt > Date.now() ? files.get(link.fileRef) : undefined);
    });
}
