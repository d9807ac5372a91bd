import { AccountError } from '@/platform/backup';
import { hashChunks } from '@/tests/support/archiveBytes';
import { expectStoreError } from '@/tests/support/backupStoreContract';

import { createBackupStore } from './backupStore';
import { createHttpTransport } from './httpTransport';

const createPendingPromise = () => new Promise(() => {});

let fetchMock;
let getIdToken;
let store;

beforeEach(() => {
  fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(createPendingPromise);
  getIdToken = jest.fn(async (forceRefresh) => (forceRefresh ? 'refreshed' : 'cached'));
  store = createBackupStore(createHttpTransport('https://functions.invalid/', getIdToken));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a 401 is retried once with a refreshed token', async () => {
  fetchMock.mockImplementation(async () => new Response('', { status: 401 }));
  await expectStoreError(store.list(), 'unauthorised');
  expect(fetchMock.mock.calls.map(([url, { headers }]) => [url, headers.Authorization])).toEqual([
    ['https://functions.invalid/backupList?', 'Bearer cached'],
    ['https://functions.invalid/backupList?', 'Bearer refreshed'],
  ]);
});

test('a request without a response times out and is aborted', async () => {
  jest.useFakeTimers();
  await Promise.all([expectStoreError(store.list(), 'timeout'), jest.advanceTimersByTimeAsync(30_000)]);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

test('cancelling does not wait for a token refresh, and leaves no timer', async () => {
  jest.useFakeTimers();
  getIdToken.mockImplementation(createPendingPromise);
  const controller = new AbortController();
  const request = store.list({ signal: controller.signal });
  controller.abort();
  await expectStoreError(request, 'cancelled');
  expect(jest.getTimerCount()).toBe(0);
});

test('a failed connection is offline, for the function and for the token', async () => {
  fetchMock.mockRejectedValue(new TypeError('fetch failed'));
  await expectStoreError(store.list(), 'offline');
  getIdToken.mockRejectedValue(new AccountError('offline'));
  await expectStoreError(store.list(), 'offline');
});

test.each([200, 404, 500])('an HTML page with status %i is a server error', async (status) => {
  fetchMock.mockResolvedValue(new Response('<html>', { status }));
  await expectStoreError(store.list(), 'server');
});

test('a truncated part is a server error', async () => {
  fetchMock
    .mockResolvedValueOnce(Response.json({ records: [{ fileHandle: 'handle', sizeBytes: 100 }] }))
    .mockResolvedValueOnce(new Response('x'.repeat(99)));
  await expectStoreError(hashChunks(store.get('handle')), 'server');
});
