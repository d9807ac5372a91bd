import { z } from 'zod';

import type { Archive, ArchiveRepository } from './archiveRepository';
import { HttpError } from './HttpError';
import { continueUpload, requireArchive, startUpload } from './uploads';

const fileHandleSchema = z.string().regex(/^[0-9a-f]{64}$/);
const integerSchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

// Strict schemas refuse every other parameter, such as a uid, a size, a date or a quota.
const listQuerySchema = z.strictObject({});
const archiveQuerySchema = z.strictObject({ fileHandle: fileHandleSchema });
const partQuerySchema = z.strictObject({ fileHandle: fileHandleSchema, partIndex: integerSchema });
const putQuerySchema = z.union([
  partQuerySchema,
  z.strictObject({
    name: z.string().min(1).max(200),
    partCount: integerSchema.pipe(z.number().min(1)),
    abandonedHandle: fileHandleSchema.optional(),
  }),
]);

function parseQuery<Query>(schema: z.ZodType<Query>, query: unknown): Query {
  const result = schema.safeParse(query);
  if (!result.success) throw new HttpError(400, z.prettifyError(result.error));
  return result.data;
}

function toRecord({ fileHandle, createdAt, sizeBytes, schemaVersion }: Archive) {
  return { fileHandle, createdAt, sizeBytes, schemaVersion };
}

/** Returns the bytes or the JSON value of a 200 response, or throws an `HttpError`. */
export type Handler = (
  repository: ArchiveRepository,
  query: unknown,
  body: Buffer,
) => Promise<Buffer | object>;

export const handlers: Record<'backupList' | 'backupPut' | 'backupGet' | 'backupDelete', Handler> = {
  async backupList(repository, query) {
    parseQuery(listQuerySchema, query);
    const records = (await repository.listArchives()).filter((archive) => archive.isComplete).map(toRecord);
    return { records: records.sort((first, second) => second.createdAt.localeCompare(first.createdAt)) };
  },

  async backupPut(repository, query, body) {
    const parameters = parseQuery(putQuerySchema, query);
    const archive =
      'name' in parameters
        ? await startUpload(repository, parameters, body)
        : await continueUpload(repository, parameters, body);
    return archive.isComplete
      ? { record: toRecord(archive) }
      : { fileHandle: archive.fileHandle, nextPartIndex: archive.storedPartCount };
  },

  async backupGet(repository, query) {
    const { fileHandle, partIndex } = parseQuery(partQuerySchema, query);
    const { isComplete } = await requireArchive(repository, fileHandle);
    const part = isComplete ? await repository.readPart(fileHandle, partIndex) : null;
    if (!part) throw new HttpError(404, `No complete archive has this fileHandle and partIndex ${partIndex}`);
    return part;
  },

  async backupDelete(repository, query) {
    const { fileHandle } = parseQuery(archiveQuerySchema, query);
    await requireArchive(repository, fileHandle);
    await repository.deleteArchive(fileHandle);
    return {};
  },
};
