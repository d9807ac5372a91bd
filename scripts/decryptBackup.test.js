import { strFromU8, unzipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '@/db/migrations';
import { saveReturnVisit } from '@/services/visits';
import { addImage, createArchive } from '@/tests/support/backup';
import { createTestContext } from '@/tests/support/testContext';

test('the script decrypts an archive outside the project, with a passphrase in any NFKC-equivalent form', async () => {
  const context = await createTestContext();
  const resolvePath = (fileName) => path.join(context.rootDirectory, fileName);
  await saveReturnVisit(context, { label: 'Zoë' });
  const imageId = await addImage(context, Uint8Array.of(1, 2, 3));
  const archive = await createArchive(context, 'cafe\u0301 \ufb01eld 2');
  expect([...archive.subarray(0, 12)]).toEqual([
    ...Buffer.from('SHEAF'),
    1,
    0,
    MIGRATIONS.length,
    0,
    3,
    13,
    64,
  ]);
  writeFileSync(resolvePath('backup.sheaf'), archive);
  copyFileSync(path.join(__dirname, 'decryptBackup.mjs'), resolvePath('decryptBackup.mjs'));
  const runScript = (input, ...args) =>
    spawnSync(process.execPath, ['decryptBackup.mjs', ...args], {
      cwd: context.rootDirectory,
      input,
      encoding: 'utf8',
    });
  const expectFailure = (result, text) =>
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(text) });

  expectFailure(runScript(''), 'Usage');
  expectFailure(runScript('', 'decryptBackup.mjs', 'output.zip'), 'not a Sheaf backup');
  expectFailure(runScript('wrong\n', 'backup.sheaf', 'output.zip'), 'Cannot decrypt');
  expect(existsSync(resolvePath('output.zip'))).toBe(false);

  const passphraseLine = 'caf\u00e9 field \uff12\n';
  expectFailure(runScript(passphraseLine, 'backup.sheaf', 'backup.sheaf'), 'already exists');
  expect(runScript(passphraseLine, 'backup.sheaf', 'output.zip').status).toBe(0);
  const entries = unzipSync(readFileSync(resolvePath('output.zip')));
  expect(JSON.parse(strFromU8(entries['tables/returnVisits.jsonl'])).label).toBe('Zoë');
  expect([...entries[`images/${imageId}.jpeg`]]).toEqual([1, 2, 3]);
  expect(JSON.parse(strFromU8(entries['manifest.json']))).toMatchObject({
    createdAt: context.device.currentTime.toISOString(),
    rowCounts: { returnVisits: 1, images: 1, visits: 0 },
  });
});
