import { AppError } from '@pagesprout/domain/errors';
import type { MediaStore } from '@pagesprout/functions/media/mediaStore';

export interface FakeMediaStore extends MediaStore {
  /** Returns the `fileRef` of each file at or below `path`. */
  list(path: string): Promise<string[]>;
  /** Drops each `methodName` request for a file below `path`, until the result is called. */
  startOutage(path: string, methodName: 'get' | 'put'): Promise<() => Promise<unknown>>;
}

/** Returns a media store whose files are in the memory of the fakes' server at `fakesUrl`. */
export function createFakeMediaStore(fakesUrl: string): FakeMediaStore {
  async function sendRequest(
    route: string,
    query: Record<string, string>,
    options?: RequestInit,
  ): Promise<Response> {
    const response = await fetch(
      `${fakesUrl}/media/${route}?${new URLSearchParams(query)}`,
      options,
    );
    if (response.status === 404) throw new AppError('not_found', `No file at ${query.path}`);
    if (!response.ok) throw new Error(`The media server returned status ${response.status}`);
    return response;
  }

  return {
    async put(path, bytes, contentType) {
      const headers = { 'content-type': contentType };
      await sendRequest('file', { path }, { method: 'PUT', headers, body: Buffer.from(bytes) });
    },
    async get(path) {
      return new Uint8Array(await (await sendRequest('file', { path })).arrayBuffer());
    },
    async getUrl(path, expiresAt) {
      const query = { path, expiresAt: String(expiresAt.getTime()) };
      const token = await (await sendRequest('links', query, { method: 'POST' })).text();
      return `${fakesUrl}/media/links/${token}`;
    },
    async remove(path) {
      await sendRequest('files', { path }, { method: 'DELETE' });
    },
    async list(path) {
      return (await (await sendRequest('files', { path })).json()) as string[];
    },
    async startOutage(path, methodName) {
      await sendRequest('outages', { path, method: methodName.toUpperCase() }, { method: 'PUT' });
      return () => sendRequest('outages', { path }, { method: 'DELETE' });
    },
  };
}
