export interface Appender {
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

/** The app's own files. Paths are relative, because iOS moves the documents folder between launches. */
export interface FileStore {
  /** 0 where there is no such file. */
  size(path: string): Promise<number>;
  /** Fewer bytes where the file ends sooner. */
  read(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** Creates the file and its folders, or replaces it. Not atomic: point to a file only once it is written. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file and its folders where they are missing. */
  append(path: string): Promise<Appender>;
  sha256(path: string): Promise<string>;
  /** The names in a folder, or none where it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export async function removeAllBut(files: FileStore, folder: string, isKept: (path: string) => boolean): Promise<void> {
  for (const name of await files.list(folder)) {
    if (!isKept(`${folder}/${name}`)) await files.remove(`${folder}/${name}`);
  }
}

export async function appending(
  files: FileStore,
  path: string,
  work: (file: Appender) => Promise<unknown>,
): Promise<void> {
  const file = await files.append(path);
  try {
    await work(file);
  } finally {
    await file.close();
  }
}
