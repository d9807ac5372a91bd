import {
  type BackupRecord,
  type BackupStore,
  BackupStoreError,
  type BackupStoreErrorCode,
  MAX_ARCHIVE_BYTES,
  type RequestOptions,
} from '@/platform/backup';

/** The server requires this size of every part but the last. */
const PART_BYTES = 8 * 1024 * 1024;

const ERROR_CODES_BY_STATUS: Record<number, BackupStoreErrorCode> = {
  401: 'unauthorised',
  404: 'notFound',
  409: 'quotaExceeded',
  413: 'invalidArchive',
  422: 'invalidArchive',
};

export interface FunctionRequest extends RequestOptions {
  functionName: 'backupList' | 'backupPut' | 'backupGet' | 'backupDelete';
  query?: Record<string, string>;
  body?: Uint8Array;
}

/** Sends one request as the signed-in user. Resolves for every HTTP status. */
export type Transport = (request: FunctionRequest) => Promise<{ status: number; body: Uint8Array }>;

type UploadStatus = { record: BackupRecord } | { fileHandle: string; nextPartIndex: number };

/** The client side of the protocol in docs/backup.md. */
export function createBackupStore(transport: Transport): BackupStore {
  /** The next upload asks the server to release this reservation, so failed attempts do not fill the quota. */
  let abandonedHandle: string | null = null;

  async function requestBytes(request: FunctionRequest): Promise<Uint8Array> {
    const { status, body } = await transport(request);
    if (status === 200) return body;
    // Without a fileHandle, 404 means that the function itself is not deployed.
    const code = status === 404 && !request.query?.fileHandle ? 'server' : ERROR_CODES_BY_STATUS[status];
    throw new BackupStoreError(code ?? 'server', `${request.functionName} returned HTTP status ${status}`);
  }

  async function requestJson<Result>(request: FunctionRequest): Promise<Result> {
    const body = await requestBytes(request);
    try {
      return JSON.parse(new TextDecoder().decode(body));
    } catch (cause) {
      throw new BackupStoreError('server', `${request.functionName} returned invalid JSON`, { cause });
    }
  }

  async function list({ signal }: RequestOptions = {}) {
    return (await requestJson<{ records: BackupRecord[] }>({ functionName: 'backupList', signal })).records;
  }

  return {
    list,

    async put(name, bytes, { signal, onProgress } = {}) {
      const { sizeBytes } = bytes;
      if (sizeBytes === 0 || sizeBytes > MAX_ARCHIVE_BYTES)
        throw new BackupStoreError(
          'invalidArchive',
          `sizeBytes ${sizeBytes} is outside 1 to ${MAX_ARCHIVE_BYTES}`,
        );

      async function sendPart(partIndex: number, query: Record<string, string>) {
        onProgress?.(partIndex * PART_BYTES, sizeBytes);
        const body = await bytes.read(partIndex * PART_BYTES, PART_BYTES);
        return requestJson<UploadStatus>({ functionName: 'backupPut', query, body, signal });
      }

      const partCount = String(Math.ceil(sizeBytes / PART_BYTES));
      let status = await sendPart(0, { name, partCount, ...(abandonedHandle && { abandonedHandle }) });
      while ('nextPartIndex' in status) {
        const { fileHandle, nextPartIndex } = status;
        try {
          status = await sendPart(nextPartIndex, { fileHandle, partIndex: String(nextPartIndex) });
        } catch (error) {
          abandonedHandle = fileHandle;
          throw error;
        }
      }
      onProgress?.(sizeBytes, sizeBytes);
      return status.record;
    },

    async *get(fileHandle, { signal, onProgress } = {}) {
      const record = (await list({ signal })).find((candidate) => candidate.fileHandle === fileHandle);
      if (!record) throw new BackupStoreError('notFound', `No archive has fileHandle ${fileHandle}`);
      onProgress?.(0, record.sizeBytes);
      for (let offset = 0; offset < record.sizeBytes; offset += PART_BYTES) {
        const query = { fileHandle, partIndex: String(offset / PART_BYTES) };
        const part = await requestBytes({ functionName: 'backupGet', query, signal });
        const expectedLength = Math.min(PART_BYTES, record.sizeBytes - offset);
        if (part.length !== expectedLength)
          throw new BackupStoreError(
            'server',
            `Part ${query.partIndex} has ${part.length} bytes, expected ${expectedLength}`,
          );
        onProgress?.(offset + part.length, record.sizeBytes);
        yield part;
      }
    },

    async delete(fileHandle, { signal } = {}) {
      await requestJson({ functionName: 'backupDelete', query: { fileHandle }, signal });
    },
  };
}
