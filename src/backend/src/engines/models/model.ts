import type { Lang } from '@hearleaf/contracts'

/** A download that does not match its `sha256` is thrown away. Give one for every large file. */
export type ModelFile = { name: string; sha256?: string }

/** An entry of the catalogue: some files of a repository on Hugging Face. */
export type Model = {
  /** What the log and `/health` call it. */
  name: string
  repository: string
  revision: string
  files: readonly ModelFile[]
  languages: readonly Lang[]
  licence: string
}
