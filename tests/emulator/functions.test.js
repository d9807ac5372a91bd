import { callAdminApi, createEmulatorUser } from '@/dev/firebase/authApi';
import { PART_BYTES } from '@/functions/src/limits';
import { createArchiveBytes } from '@/tests/support/archiveBytes';

import { authUrl, functionsUrl } from './support';

const METHODS = { backupList: 'GET', backupPut: 'POST', backupGet: 'GET', backupDelete: 'DELETE' };
const MISSING_HANDLE = '0'.repeat(64);

async function callFunction({ idToken }, name, query = {}, body = undefined, method = METHODS[name]) {
  const response = await fetch(`${functionsUrl}/${name}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      'Content-Type': 'application/octet-stream',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body,
  });
  const isJson = response.headers.get('Content-Type').includes('json');
  return {
    status: response.status,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

const putArchive = (user, query = {}, bytes = createArchiveBytes()) =>
  callFunction(user, 'backupPut', { name: 'backup', partCount: 1, ...query }, bytes);
const startUpload = (user, partCount) => putArchive(user, { partCount }, createArchiveBytes(PART_BYTES));
const listRecords = async (user) => (await callFunction(user, 'backupList')).body.records;

/** Returns the responses to reading, overwriting, extending and deleting `fileHandle`. */
async function callHandleOperations(user, fileHandle) {
  return [
    await callFunction(user, 'backupGet', { fileHandle, partIndex: 0 }),
    await callFunction(user, 'backupPut', { fileHandle, partIndex: 0 }, createArchiveBytes()),
    await callFunction(user, 'backupPut', { fileHandle, partIndex: 1 }, createArchiveBytes()),
    await callFunction(user, 'backupDelete', { fileHandle }),
  ];
}

/** The emulator's tokens are unsigned, so a test can age one without waiting an hour. */
function expireToken(idToken) {
  const [header, payload] = idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url'));
  const expiredClaims = { ...claims, iat: claims.iat - 7200, exp: claims.exp - 7200 };
  return `${header}.${Buffer.from(JSON.stringify(expiredClaims)).toString('base64url')}.`;
}

let owner;

beforeEach(async () => {
  owner = await createEmulatorUser(authUrl);
});

describe('every function returns 401 for', () => {
  async function expectUnauthorised(idToken, reason) {
    for (const name of Object.keys(METHODS))
      expect(await callFunction({ idToken }, name)).toEqual({
        status: 401,
        body: { error: expect.stringContaining(reason) },
      });
  }

  test('a missing token', () => expectUnauthorised(null, 'no Bearer token'));
  test('a malformed token', () => expectUnauthorised('not-a-token', 'argument-error'));
  test('an expired token', () => expectUnauthorised(expireToken(owner.idToken), 'id-token-expired'));

  test('a revoked token', async () => {
    const validSince = String(Math.floor(Date.now() / 1000) + 1);
    await callAdminApi(authUrl, 'update', { localId: owner.uid, validSince });
    await expectUnauthorised(owner.idToken, 'id-token-revoked');
  });

  test('a disabled account', async () => {
    await callAdminApi(authUrl, 'update', { localId: owner.uid, disableUser: true });
    await expectUnauthorised(owner.idToken, 'user-disabled');
  });

  test('a deleted account', async () => {
    await callAdminApi(authUrl, 'delete', { localId: owner.uid });
    await expectUnauthorised(owner.idToken, 'user-not-found');
  });
});

test("another user's handle is indistinguishable from a missing one, and the archive is unchanged", async () => {
  const bytes = createArchiveBytes();
  const { record } = (await putArchive(owner, {}, bytes)).body;
  const upload = (await startUpload(owner, 2)).body;
  const otherUser = await createEmulatorUser(authUrl);

  expect(await listRecords(otherUser)).toEqual([]);
  const expectedResponses = await callHandleOperations(otherUser, MISSING_HANDLE);
  expect(expectedResponses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  for (const { fileHandle } of [record, upload])
    expect(await callHandleOperations(otherUser, fileHandle)).toEqual(expectedResponses);
  const copy = await putArchive(otherUser, { abandonedHandle: upload.fileHandle }, bytes);
  expect(copy.body.record.fileHandle).not.toBe(record.fileHandle);

  expect(await listRecords(owner)).toEqual([record]);
  const download = await callFunction(owner, 'backupGet', { fileHandle: record.fileHandle, partIndex: 0 });
  expect(download.body).toEqual(bytes);
  const completion = await callFunction(
    owner,
    'backupPut',
    { fileHandle: upload.fileHandle, partIndex: 1 },
    Buffer.alloc(1),
  );
  expect(completion.body.record.sizeBytes).toBe(PART_BYTES + 1);
});

test('a handle that contains a path is refused', async () => {
  const { record } = (await putArchive(owner)).body;
  const otherUser = await createEmulatorUser(authUrl);
  for (const fileHandle of [`../${owner.uid}/${record.fileHandle}`, `${MISSING_HANDLE}/..`, '..%2F', '']) {
    const responses = await callHandleOperations(otherUser, fileHandle);
    responses.push(await putArchive(otherUser, { abandonedHandle: fileHandle }));
    expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);
  }
  expect(await listRecords(owner)).toEqual([record]);
});

test('no request sets its own uid, size, date, schema version, quota or role', async () => {
  for (const parameter of ['uid', 'sizeBytes', 'createdAt', 'schemaVersion', 'quota', 'role']) {
    expect((await putArchive(owner, { [parameter]: 1 })).status).toBe(400);
    expect((await callFunction(owner, 'backupList', { [parameter]: 1 })).status).toBe(400);
  }
  const startTimeMs = Date.now();
  await putArchive(owner, {}, createArchiveBytes(123, 7));
  const records = await listRecords(owner);
  expect(records).toMatchObject([{ sizeBytes: 123, schemaVersion: 7 }]);
  expect(Date.parse(records[0].createdAt)).toBeGreaterThanOrEqual(startTimeMs);
  const { users } = await callAdminApi(authUrl, 'lookup', { localId: [owner.uid] });
  expect(users[0]).not.toHaveProperty('customAttributes');
});

test('a wrong method, a body that is not an archive and an oversized part are refused', async () => {
  const { record } = (await putArchive(owner)).body;
  const query = { fileHandle: record.fileHandle };
  expect((await callFunction(owner, 'backupDelete', query, undefined, 'GET')).status).toBe(405);
  expect((await putArchive(owner, {}, null)).status).toBe(422);
  expect((await putArchive(owner, {}, Buffer.alloc(100))).status).toBe(422);
  expect((await putArchive(owner, {}, createArchiveBytes(PART_BYTES + 1))).status).toBe(413);
  expect(await listRecords(owner)).toEqual([record]);
});

test('unfinished uploads count toward the byte quota', async () => {
  const { fileHandle } = (await startUpload(owner, 60)).body;
  expect((await startUpload(owner, 60)).status).toBe(200);
  expect((await putArchive(owner)).status).toBe(409);
  await callFunction(owner, 'backupDelete', { fileHandle });
  expect((await putArchive(owner)).status).toBe(200);
});

test('concurrent uploads cannot exceed the archive quota', async () => {
  for (let index = 0; index < 9; index++) await putArchive(owner);
  const responses = await Promise.all([putArchive(owner), putArchive(owner), putArchive(owner)]);
  const refusedCount = responses.filter(({ status }) => status === 409).length;
  expect(refusedCount).toBeGreaterThanOrEqual(2);
  expect(await listRecords(owner)).toHaveLength(12 - refusedCount);
});
