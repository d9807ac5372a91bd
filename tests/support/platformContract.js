// The contract of the SQL, files and cryptography interfaces. Each `run` is serialized into the browser
// page, so it may use only its parameter and globals, and must return JSON.

const SQL_CASES = [
  {
    name: 'a statement binds text, numbers and null, and can be executed repeatedly',
    async run({ sql }) {
      const connection = await sql.openEncrypted('values.db', 'ab'.repeat(32));
      await connection.executeScript(
        'CREATE TABLE items (name TEXT, count INTEGER, ratio REAL) STRICT; SELECT 1',
      );
      const insert = await connection.prepare('INSERT INTO items VALUES (?, ?, ?)');
      const insertedRows = await insert.execute(["Zoë'); -- 🌾", 2 ** 40, 0.5]);
      await insert.execute(['', -1, null]);
      const select = await connection.prepare('SELECT * FROM items WHERE count >= ?');
      const results = [insertedRows, await select.execute([-1]), await select.execute([2 ** 41])];
      await insert.finalize();
      await select.finalize();
      await connection.close();
      return results;
    },
    expected: [
      [],
      [
        { name: "Zoë'); -- 🌾", count: 2 ** 40, ratio: 0.5 },
        { name: '', count: -1, ratio: null },
      ],
      [],
    ],
  },
  {
    name: 'errors contain the message of SQLite and leave the statement usable',
    async run({ sql }) {
      const connection = await sql.openEncrypted('errors.db', 'ab'.repeat(32));
      await connection.executeScript('CREATE TABLE items (id TEXT PRIMARY KEY); PRAGMA max_page_count = 8');
      const insert = await connection.prepare('INSERT INTO items VALUES (?) RETURNING id');
      await insert.execute(['a']);
      const results = [
        await insert.execute(['a']).catch((error) => /UNIQUE constraint failed/.test(error.message)),
        await insert.execute(['x'.repeat(200_000)]).catch((error) => /disk is full/.test(error.message)),
        await connection.executeScript('INVALID').catch((error) => /syntax error/.test(error.message)),
        await insert.execute(['b']),
      ];
      await insert.finalize();
      await connection.close();
      return results;
    },
    expected: [true, true, true, [{ id: 'b' }]],
  },
  {
    name: 'only committed changes persist, until the database is deleted',
    async run({ sql }) {
      async function listTablesAfter(script) {
        const connection = await sql.openEncrypted('lifecycle.db', 'ab'.repeat(32));
        await connection.executeScript(script);
        const select = await connection.prepare('SELECT name FROM sqlite_master');
        const rows = await select.execute([]);
        await select.finalize();
        await connection.close();
        return rows.map((row) => row.name);
      }
      const listNames = async () =>
        (await sql.listDatabases()).filter((name) => name.startsWith('lifecycle'));
      await listTablesAfter(
        'PRAGMA journal_mode = WAL; CREATE TABLE committed (id); BEGIN; CREATE TABLE uncommitted (id)',
      );
      const results = [await listTablesAfter('SELECT 1'), await listNames()];
      await sql.deleteDatabase('lifecycle.db');
      await sql.deleteDatabase('lifecycle.db');
      return [...results, await listNames(), await listTablesAfter('SELECT 1')];
    },
    expected: [['committed'], ['lifecycle.db'], [], []],
  },
];

const FILE_CASES = [
  {
    name: 'writeFile replaces, appendFile appends, and read stops at the end',
    async run({ files }) {
      const path = 'documents/contract/nested/Zoë 1.bin';
      await files.writeFile(path, new Uint8Array(100));
      await files.writeFile(path, Uint8Array.of(0, 1, 2, 9).subarray(1, 3));
      await files.appendFile(path, Uint8Array.of(9, 3, 4).subarray(1));
      await files.appendFile(path, new Uint8Array(0));
      const source = await files.openFile(path);
      const readRange = async (offset, length) => [...(await source.read(offset, length))];
      return [
        source.sizeBytes,
        await readRange(0, 4),
        await readRange(1, 2),
        await readRange(3, 9),
        await readRange(7, 1),
      ];
    },
    expected: [4, [1, 2, 3, 4], [2, 3], [4], []],
  },
  {
    name: 'a missing file is rejected by openFile and appendFile, and ignored by deletePath',
    async run({ files }) {
      await files.writeFile('cache/missing/sibling', new Uint8Array(0));
      const path = 'cache/missing/file';
      const results = await Promise.allSettled([
        files.openFile(path),
        files.appendFile(path, Uint8Array.of(1)),
        files.deletePath(path),
        files.deletePath('cache/missing/directory/file'),
      ]);
      return results.map((result) => result.status);
    },
    expected: ['rejected', 'rejected', 'fulfilled', 'fulfilled'],
  },
  {
    name: 'listDirectory returns entry names, and deletePath is recursive',
    async run({ files }) {
      for (const name of ['a', 'b/c', 'd']) await files.writeFile(`cache/tree/${name}`, new Uint8Array(0));
      await files.deletePath('cache/tree/d');
      const entryNames = (await files.listDirectory('cache/tree')).sort();
      await files.deletePath('cache/tree');
      return [entryNames, await files.listDirectory('cache/tree'), (await files.getFreeBytes()) > 0];
    },
    expected: [['a', 'b'], [], true],
  },
];

const CRYPTOGRAPHY_CASES = [
  {
    name: 'deriveKey matches the PBKDF2-HMAC-SHA256 vector of RFC 7914',
    async run({ cryptography }) {
      const encoder = new TextEncoder();
      return [...(await cryptography.deriveKey(encoder.encode('Password'), encoder.encode('NaCl'), 80_000))];
    },
    expected: [...Buffer.from('4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56', 'hex')],
  },
  {
    name: 'encryption in uneven chunks matches test case 14 of the GCM specification',
    async run({ cryptography }) {
      const encryptor = cryptography.createEncryptor({
        key: new Uint8Array(32),
        nonce: new Uint8Array(12),
        associatedData: new Uint8Array(0),
      });
      const chunks = [5, 0, 11].map((length) => [...encryptor.update(new Uint8Array(length))]);
      return [...chunks, [...encryptor.finalize()]];
    },
    expected: ['cea7403d4d', '', '606b6e074ec5d3baf39d18', 'd0d1c8a799996bf0265b98b5d48ab919'].map((hex) => [
      ...Buffer.from(hex, 'hex'),
    ]),
  },
  {
    name: 'decryption restores the plaintext, and verifyTag rejects every modified input',
    async run({ cryptography }) {
      const plaintext = await cryptography.getRandomBytes(100);
      const parameters = {
        key: await cryptography.getRandomBytes(32),
        nonce: await cryptography.getRandomBytes(12),
        associatedData: await cryptography.getRandomBytes(40),
      };
      const encryptor = cryptography.createEncryptor(parameters);
      const inputs = { ...parameters, ciphertext: encryptor.update(plaintext), tag: encryptor.finalize() };
      function decryptWith(changes) {
        const { ciphertext, tag, ...changedParameters } = { ...inputs, ...changes };
        const decryptor = cryptography.createDecryptor(changedParameters);
        const output = [
          ...decryptor.update(ciphertext.subarray(0, 37)),
          ...decryptor.update(ciphertext.subarray(37)),
        ];
        return decryptor.verifyTag(tag) ? String(output) === String(plaintext) : 'rejected';
      }
      const flipFirstBit = (bytes) => bytes.map((byte, index) => (index === 0 ? byte ^ 1 : byte));
      return [
        decryptWith({}),
        decryptWith({ tag: inputs.tag.subarray(0, 12) }),
        ...Object.entries(inputs).map(([name, bytes]) => decryptWith({ [name]: flipFirstBit(bytes) })),
      ];
    },
    expected: [true, ...Array(6).fill('rejected')],
  },
  {
    name: 'random values have the requested form and do not repeat',
    async run({ cryptography }) {
      const uuids = Array.from({ length: 50 }, () => cryptography.createUuid());
      const keys = await Promise.all(uuids.map(() => cryptography.getRandomBytes(32)));
      return [
        new Set(uuids.filter((uuid) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(uuid))).size,
        new Set(keys.filter((key) => key.length === 32).map(String)).size,
      ];
    },
    expected: [50, 50],
  },
];

export const CONTRACT_CASES = [...SQL_CASES, ...FILE_CASES, ...CRYPTOGRAPHY_CASES];
