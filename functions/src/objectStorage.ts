export interface StoredObject {
  key: string;
  sizeBytes: number;
}

/** Strongly consistent object storage. A `prefix` ends with a slash. */
export interface ObjectStorage {
  /** Atomic: a reader sees the whole object or none of it. */
  writeObject(key: string, bytes: Buffer): Promise<void>;
  /** Returns null if `key` does not exist. */
  readObject(key: string): Promise<Buffer | null>;
  listObjects(prefix: string): Promise<StoredObject[]>;
  deleteObjects(prefix: string): Promise<void>;
}
