import { LANGUAGES } from '@hearleaf/contracts'
import type { Model } from '../model'

export const WORDING_MODEL: Model = {
  name: 'Qwen3 4B',
  repository: 'Qwen/Qwen3-4B-GGUF',
  revision: 'main',
  files: [{ name: 'Qwen3-4B-Q4_K_M.gguf' }],
  languages: LANGUAGES,
  licence: 'Apache-2.0',
}
