export type Transfer = {
  path: string
  url: string
  headers: Record<string, string>
  signal?: AbortSignal
  onProgress?(fraction: number): void
}

export type Answer = { status: number; body: string }

/** Paths are relative to the app's own folder, which can move when iOS updates the app. */
export type Files = {
  /** Null where there is no such file. */
  size(path: string): Promise<number | null>
  /** May give fewer bytes than asked. Rejects at or past the end, so call `size` first. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>
  write(path: string, bytes: Uint8Array): Promise<void>
  /** Overwrites bytes inside an existing file, and leaves the rest as it is. */
  writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void>
  /** Rejects if `to` exists. */
  move(from: string, to: string): Promise<void>
  /** Removes a file or a whole folder. Harmless where there is none. */
  remove(path: string): Promise<void>
  makeFolder(path: string): Promise<void>
  freeBytes(): Promise<number>
  /** Sends the file as the body of a PUT. Rejects only when no answer came. */
  upload(transfer: Transfer): Promise<Answer>
  /** Only a success is written to the file, and only a refusal has a `body`. */
  download(transfer: Transfer): Promise<Answer & { contentType: string }>
}

export type SqlValue = string | number | null

export type SqlConnection = {
  /** Runs one statement, and gives each row as an array of values. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

export type Databases = {
  open(name: string): Promise<SqlConnection>
  remove(name: string): Promise<void>
}

export type KeyValueStore = {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
