/** A path inside the app's sandbox. The system may purge `cache`. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Random access to bytes that may not fit in memory. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the source. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileStore {
  /** Rejects if `path` does not exist. */
  openFile(path: FilePath): Promise<ByteSource>;
  /** Replaces the file, creating parent directories as needed. */
  writeFile(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Appends to a file that exists. */
  appendFile(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Returns entry names, or an empty list if `path` does not exist. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Deletes a file, or a directory recursively. Does nothing if `path` does not exist. */
  deletePath(path: FilePath): Promise<void>;
  getFreeBytes(): Promise<number>;
}
