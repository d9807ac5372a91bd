// Decrypts a Sheaf backup to a ZIP file. It needs only Node 20 or later, and no other file of this project.
// The format is described in docs/backup.md.
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const HEADER_BYTES = 40;
const TAG_BYTES = 16;
const MIN_ITERATION_COUNT = 200_000;
const MAX_ITERATION_COUNT = 2_000_000;

function parseHeader(archive) {
  if (archive.length <= HEADER_BYTES + TAG_BYTES || archive.toString('latin1', 0, 5) !== 'SHEAF')
    throw new Error('The input is not a Sheaf backup.');
  if (archive[5] !== 1) throw new Error(`Container version ${archive[5]} is not supported.`);
  const iterationCount = archive.readUInt32BE(8);
  if (iterationCount < MIN_ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT)
    throw new Error(`The header is damaged: iteration count ${iterationCount} is out of range.`);
  return { iterationCount, salt: archive.subarray(12, 28), nonce: archive.subarray(28, HEADER_BYTES) };
}

/** Reads one line from standard input. Without an `output` stream, a terminal does not echo it. */
async function readPassphrase() {
  const lines = createInterface({ input: process.stdin, terminal: Boolean(process.stdin.isTTY) });
  process.stderr.write('Backup passphrase: ');
  const { value: passphrase } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  if (!passphrase) throw new Error('No passphrase was entered.');
  return passphrase;
}

function decryptArchive(archive, { iterationCount, salt, nonce }, passphrase) {
  const key = pbkdf2Sync(passphrase.normalize('NFKC'), salt, iterationCount, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, nonce);
  decipher.setAAD(archive.subarray(0, HEADER_BYTES));
  decipher.setAuthTag(archive.subarray(-TAG_BYTES));
  const plaintext = decipher.update(archive.subarray(HEADER_BYTES, -TAG_BYTES));
  try {
    decipher.final();
  } catch {
    throw new Error('Cannot decrypt: the passphrase is wrong, or the backup is damaged.');
  }
  return plaintext;
}

try {
  const [inputPath, outputPath] = process.argv.slice(2);
  if (!outputPath) throw new Error('Usage: node decryptBackup.mjs <backup.sheaf> <output.zip>');
  const archive = readFileSync(inputPath);
  const plaintext = decryptArchive(archive, parseHeader(archive), await readPassphrase());
  writeFileSync(outputPath, plaintext, { flag: 'wx', mode: 0o600 });
  console.log(`Wrote ${outputPath}. It is not encrypted.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
