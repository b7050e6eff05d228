/** With the hash in its name, a conflicting upload cannot overwrite a stored chunk. */
export const chunkName = ({ n, sha256 }: { n: number; sha256: string }): string =>
  `chunks/${n}-${sha256}`
