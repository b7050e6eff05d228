import pLimit from 'p-limit'

/** What a worker has beyond the page's types. */
type WorkerFileHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>
  createSyncAccessHandle(): Promise<OpenFile>
}

type OpenFile = {
  getSize(): number
  read(into: Uint8Array, options: { at: number }): number
  write(bytes: Uint8Array, options: { at: number }): number
  truncate(size: number): void
  close(): void
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null
  throw error
}

/** Files on the browser's private file system. A write that has returned outlives the tab. */
export class OpfsFiles {
  private root!: FileSystemDirectoryHandle
  /** An open file is locked, so one operation runs at a time. */
  private readonly inTurn = pLimit(1)

  async mount(folder: string): Promise<void> {
    const top = await navigator.storage.getDirectory()
    this.root = await top.getDirectoryHandle(folder, { create: true })
  }

  size(path: string): Promise<number | null> {
    return this.use(path, (file) => file.getSize()).catch(nullIfMissing)
  }

  read(path: string, at: number, length: number): Promise<Uint8Array> {
    return this.use(path, (file) => {
      if (at >= file.getSize()) throw new Error('Read at or past the end of a file')
      const bytes = new Uint8Array(Math.min(length, file.getSize() - at))
      file.read(bytes, { at })
      return bytes
    })
  }

  snapshot(path: string): Promise<File> {
    return this.inTurn(async () => (await this.handleOf(path)).getFile())
  }

  write(path: string, bytes: Uint8Array): Promise<void> {
    const replace = (file: OpenFile): void => {
      file.truncate(0)
      file.write(bytes, { at: 0 })
    }
    return this.use(path, replace, { create: true })
  }

  async writeAt(path: string, at: number | 'end', bytes: Uint8Array): Promise<void> {
    await this.use(path, (file) => file.write(bytes, { at: at === 'end' ? file.getSize() : at }))
  }

  move(from: string, to: string): Promise<void> {
    return this.inTurn(async () => {
      if (await this.handleOf(to).catch(nullIfMissing)) throw new Error('The target file exists')
      const source = await this.handleOf(from)
      await source.move(...(await this.placeOf(to)))
    })
  }

  async remove(path: string): Promise<void> {
    await this.inTurn(async () => {
      const [folder, name] = await this.placeOf(path)
      await folder.removeEntry(name, { recursive: true })
    }).catch(nullIfMissing)
  }

  async makeFolder(path: string): Promise<void> {
    await this.inTurn(() => this.folderAt(path.split('/'), { create: true }))
  }

  private use<Result>(
    path: string,
    work: (file: OpenFile) => Result,
    options?: FileSystemGetFileOptions
  ): Promise<Result> {
    return this.inTurn(async () => {
      const file = await (await this.handleOf(path, options)).createSyncAccessHandle()
      try {
        return work(file)
      } finally {
        file.close()
      }
    })
  }

  private async handleOf(
    path: string,
    options?: FileSystemGetFileOptions
  ): Promise<WorkerFileHandle> {
    const [folder, name] = await this.placeOf(path)
    return (await folder.getFileHandle(name, options)) as WorkerFileHandle
  }

  private async placeOf(path: string): Promise<[FileSystemDirectoryHandle, string]> {
    const names = path.split('/')
    return [await this.folderAt(names.slice(0, -1)), names.at(-1) ?? '']
  }

  private async folderAt(
    names: string[],
    options?: FileSystemGetDirectoryOptions
  ): Promise<FileSystemDirectoryHandle> {
    let folder = this.root
    for (const name of names) folder = await folder.getDirectoryHandle(name, options)
    return folder
  }
}
