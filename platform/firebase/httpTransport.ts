import { AccountError, BackupStoreError, type BackupStoreErrorCode } from '@/platform/backup';

import type { FunctionRequest, Transport } from './backupStore';

/** A transfer's timeout lets a full part through at about 28 KB/s. */
const TIMEOUT_MS_BY_FUNCTION = {
  backupList: 30_000,
  backupDelete: 30_000,
  backupPut: 300_000,
  backupGet: 300_000,
};
const METHODS_BY_FUNCTION = {
  backupList: 'GET',
  backupDelete: 'DELETE',
  backupPut: 'POST',
  backupGet: 'GET',
};

/** `fetch` rejects only when the connection fails. */
function getFailureCode(error: unknown): BackupStoreErrorCode {
  if (!(error instanceof AccountError) || error.code === 'offline') return 'offline';
  return error.code === 'signedOut' || error.code === 'accountDisabled' ? 'unauthorised' : 'server';
}

export function createHttpTransport(
  functionsUrl: string,
  getIdToken: (forceRefresh: boolean) => Promise<string>,
): Transport {
  async function sendRequest(request: FunctionRequest, forceRefresh = false): ReturnType<Transport> {
    const { functionName, query, body, signal } = request;
    const idToken = await getIdToken(forceRefresh);
    const response = await fetch(
      `${functionsUrl.replace(/\/$/, '')}/${functionName}?${new URLSearchParams(query)}`,
      {
        method: METHODS_BY_FUNCTION[functionName],
        headers: {
          Authorization: `Bearer ${idToken}`,
          ...(body && { 'Content-Type': 'application/octet-stream' }),
        },
        body: body as Uint8Array<ArrayBuffer> | undefined,
        credentials: 'omit',
        signal,
      },
    );
    const responseBody = new Uint8Array(await response.arrayBuffer());
    // Firebase judges expiry by the phone's clock, so a cached token can be stale.
    if (response.status === 401 && !forceRefresh) return sendRequest(request, true);
    return { status: response.status, body: responseBody };
  }

  // Rejects directly on abort, because a token refresh cannot be aborted.
  return (request) =>
    new Promise((resolve, reject) => {
      const { functionName, signal } = request;
      const controller = new AbortController();
      const timer = setTimeout(() => failRequest('timeout'), TIMEOUT_MS_BY_FUNCTION[functionName]);
      const cancelRequest = () => failRequest('cancelled');

      function releaseResources() {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancelRequest);
      }

      function failRequest(code: BackupStoreErrorCode, cause?: unknown) {
        releaseResources();
        reject(new BackupStoreError(code, `${functionName} failed with code ${code}`, { cause }));
        controller.abort();
      }

      if (signal?.aborted) return cancelRequest();
      signal?.addEventListener('abort', cancelRequest);
      sendRequest({ ...request, signal: controller.signal })
        .finally(releaseResources)
        .then(resolve, (error) => failRequest(getFailureCode(error), error));
    });
}
