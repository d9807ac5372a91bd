import { UPLOAD_EXPIRY_MS } from './limits';
import type { ObjectStorage, StoredObject } from './objectStorage';

/** Written before an archive's first part. */
interface Reservation {
  createdAt: string;
  partCount: number;
  schemaVersion: number;
}

export interface Archive extends Reservation {
  fileHandle: string;
  /** Parts are accepted in order, so this is also the index of the first missing part. */
  storedPartCount: number;
  /** Measured from the stored parts. */
  sizeBytes: number;
  isComplete: boolean;
}

/** One account's archives. Every key that it touches is under that account's prefix. */
export function createArchiveRepository(storage: ObjectStorage, uid: string, currentTime: Date) {
  const accountPrefix = `backups/${encodeURIComponent(uid)}/`;
  const getArchivePrefix = (fileHandle: string) => `${accountPrefix}${fileHandle}/`;
  const getPartsPrefix = (fileHandle: string) => `${getArchivePrefix(fileHandle)}parts/`;
  const getReservationKey = (fileHandle: string) => `${getArchivePrefix(fileHandle)}reservation.json`;
  const deleteArchive = (fileHandle: string) => storage.deleteObjects(getArchivePrefix(fileHandle));

  /** Returns null if there is no reservation, or the upload has expired. */
  async function readArchive(fileHandle: string, objects: StoredObject[]): Promise<Archive | null> {
    const reservationBytes = await storage.readObject(getReservationKey(fileHandle));
    if (!reservationBytes) return null;
    const reservation: Reservation = JSON.parse(reservationBytes.toString());
    const parts = objects.filter(({ key }) => key.startsWith(getPartsPrefix(fileHandle)));
    const isComplete = parts.length === reservation.partCount;
    if (!isComplete && currentTime.getTime() - Date.parse(reservation.createdAt) > UPLOAD_EXPIRY_MS)
      return null;
    const sizeBytes = parts.reduce((total, part) => total + part.sizeBytes, 0);
    return { ...reservation, fileHandle, storedPartCount: parts.length, sizeBytes, isComplete };
  }

  return {
    uid,
    deleteArchive,
    deleteAllArchives: () => storage.deleteObjects(accountPrefix),

    findArchive: async (fileHandle: string) =>
      readArchive(fileHandle, await storage.listObjects(getArchivePrefix(fileHandle))),

    /** Includes unfinished uploads. Deletes expired ones, and parts that have no reservation. */
    async listArchives(): Promise<Archive[]> {
      const objects = await storage.listObjects(accountPrefix);
      const fileHandles = new Set(objects.map(({ key }) => key.slice(accountPrefix.length).split('/')[0]));
      const archives = await Promise.all(
        [...fileHandles].map(async (fileHandle) => {
          const archive = await readArchive(fileHandle, objects);
          if (!archive) await deleteArchive(fileHandle);
          return archive;
        }),
      );
      return archives.filter((archive) => archive !== null);
    },

    writeReservation(fileHandle: string, fields: Omit<Reservation, 'createdAt'>) {
      const reservation: Reservation = { ...fields, createdAt: currentTime.toISOString() };
      return storage.writeObject(getReservationKey(fileHandle), Buffer.from(JSON.stringify(reservation)));
    },

    writePart: (fileHandle: string, partIndex: number, part: Buffer) =>
      storage.writeObject(getPartsPrefix(fileHandle) + partIndex, part),

    readPart: (fileHandle: string, partIndex: number) =>
      storage.readObject(getPartsPrefix(fileHandle) + partIndex),
  };
}

export type ArchiveRepository = ReturnType<typeof createArchiveRepository>;
