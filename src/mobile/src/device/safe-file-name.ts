/** Sixty code points of four bytes each leave room for an extension within the limit of 255. */
const MAX_STEM_LENGTH = 60

/** Makes a name that was built from a note's title fit to be a file's. */
export function safeFileName(name: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? ''
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\s\0/\\:*?"<>|]+/g, ' ')
    .replace(/^[. ]+/, '')
  const shortened = [...stem].slice(0, MAX_STEM_LENGTH).join('').trim()
  return `${shortened || 'Hearleaf'}${extension}`
}
