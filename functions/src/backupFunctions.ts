import * as logger from 'firebase-functions/logger';
import { runWith } from 'firebase-functions/v1';
import { type HttpsOptions, onRequest } from 'firebase-functions/v2/https';

import { createArchiveRepository } from './archiveRepository';
import { verifyBearerToken } from './authentication';
import { type Handler, handlers } from './handlers';
import { HttpError } from './HttpError';
import type { ObjectStorage } from './objectStorage';

/** Each concurrent request holds a few copies of one part. `maxInstances` bounds the bill. */
const HTTPS_OPTIONS: HttpsOptions = {
  memory: '512MiB',
  concurrency: 8,
  maxInstances: 10,
  timeoutSeconds: 360,
};

export function createBackupFunctions(getObjectStorage: () => ObjectStorage) {
  const openRepository = (uid: string) => createArchiveRepository(getObjectStorage(), uid, new Date());

  function createEndpoint(method: 'GET' | 'POST' | 'DELETE', handler: Handler) {
    return onRequest(HTTPS_OPTIONS, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      try {
        const uid = await verifyBearerToken(request.get('Authorization'));
        if (request.method !== method) {
          response.set('Allow', method);
          throw new HttpError(405, `The method must be ${method}`);
        }
        response.send(await handler(openRepository(uid), request.query, request.rawBody ?? Buffer.alloc(0)));
      } catch (error) {
        if (error instanceof HttpError) {
          response.status(error.status).send({ error: error.message });
        } else {
          logger.error(error);
          response.status(500).send({ error: 'Internal error' });
        }
      }
    });
  }

  return {
    backupList: createEndpoint('GET', handlers.backupList),
    backupPut: createEndpoint('POST', handlers.backupPut),
    backupGet: createEndpoint('GET', handlers.backupGet),
    backupDelete: createEndpoint('DELETE', handlers.backupDelete),
    // A first-generation trigger. `failurePolicy` retries the deletion if it fails.
    deleteAccountBackups: runWith({ failurePolicy: true })
      .auth.user()
      .onDelete((user) => openRepository(user.uid).deleteAllArchives()),
  };
}
