export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

export const readAscii = (bytes: Uint8Array, offset: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + length))

export function writeAscii(bytes: Uint8Array, offset: number, text: string): void {
  bytes.set(
    Array.from(text, (letter) => letter.charCodeAt(0)),
    offset
  )
}
