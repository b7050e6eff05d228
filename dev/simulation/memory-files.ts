import type { Files, Transfer } from '@/services/storage'

type File = { buffer: Uint8Array; size: number }

/** A phone's disk, with the quirks of its file library. */
export class MemoryFiles implements Omit<Files, 'upload'> {
  free = 8 * 1024 ** 3
  /** How many of the bytes asked for a read gives. */
  readLength = (wanted: number): number => wanted
  private readonly files = new Map<string, File>()

  get paths(): string[] {
    return [...this.files.keys()]
  }

  contentOf(path: string): Uint8Array {
    const file = this.files.get(path)
    if (!file) throw new Error('ENOENT')
    return file.buffer.subarray(0, file.size)
  }

  /** Gives the bytes that there was room for. */
  append(path: string, bytes: Uint8Array): Uint8Array {
    const added = bytes.subarray(0, this.free)
    const file = this.files.get(path) ?? { buffer: new Uint8Array(), size: 0 }
    if (file.size + added.length > file.buffer.length) {
      const grown = new Uint8Array(2 * (file.size + added.length))
      grown.set(file.buffer)
      file.buffer = grown
    }
    file.buffer.set(added, file.size)
    file.size += added.length
    this.free -= added.length
    this.files.set(path, file)
    return added
  }

  /** What a power cut does to bytes that were written but not flushed. The size may have been. */
  loseEnd(path: string, keptBytes: number, { keepsSize } = { keepsSize: false }): void {
    this.contentOf(path).fill(0, keptBytes)
    if (!keepsSize) this.files.get(path)!.size = keptBytes
  }

  async size(path: string): Promise<number | null> {
    return this.files.get(path)?.size ?? null
  }

  async read(path: string, offset: number, length: number): Promise<Uint8Array> {
    const content = this.contentOf(path)
    if (offset >= content.length) throw new Error('A read at the end of a file')
    return content.slice(offset, offset + this.readLength(length))
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    await this.remove(path)
    if (this.append(path, bytes).length < bytes.length) throw new Error('ENOSPC')
  }

  async writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    this.contentOf(path).set(bytes, offset)
  }

  async move(from: string, to: string): Promise<void> {
    if (this.files.has(to)) throw new Error('EEXIST')
    await this.write(to, this.contentOf(from))
    await this.remove(from)
  }

  async remove(path: string): Promise<void> {
    for (const [name, { size }] of this.files) {
      if (name !== path && !name.startsWith(`${path}/`)) continue
      this.files.delete(name)
      this.free += size
    }
  }

  async makeFolder(): Promise<void> {}

  async freeBytes(): Promise<number> {
    return this.free
  }

  async download({ url, headers, path }: Transfer): ReturnType<Files['download']> {
    const answer = await fetch(url, { headers })
    if (answer.ok) await this.write(path, new Uint8Array(await answer.arrayBuffer()))
    const contentType = answer.headers.get('content-type') ?? ''
    return { status: answer.status, contentType, body: answer.ok ? '' : await answer.text() }
  }
}
