import { type Lang, LANGUAGES } from '@hearleaf/contracts'
import type { Model } from '../model'

export type CompactModel = Model & {
  kind: 't5' | 'meaning'
  /** What it is given to write. It reads its `languages`. */
  writes: readonly Lang[]
  /** What one worker needs at its peak. */
  memoryMb: number
}

// prettier-ignore
const UNKNOWN_TO_HY_MT: readonly Lang[] = ['br', 'bs', 'fo', 'ha', 'haw', 'la', 'ln', 'mi', 'oc', 'sn', 'yo']

export const FULL_TRANSLATOR: Model = {
  name: 'Hy-MT3 1.8B',
  repository: 'tencent/Hy-MT3-1.8B-GGUF',
  revision: 'main',
  files: [{ name: 'Hy-MT3-1.8B-Q4_K_M.gguf' }],
  languages: LANGUAGES.filter((lang) => !UNKNOWN_TO_HY_MT.includes(lang)),
  licence: 'Apache-2.0',
}

/** Only languages whose translations were scored and read. */
const READ: readonly Lang[] = ['de', 'en', 'es', 'fr', 'it', 'pt']

type Release = Omit<CompactModel, 'files' | 'licence'> & { sha256: string }

const compact = ({ sha256, ...release }: Release): CompactModel => ({
  ...release,
  files: [
    { name: 'config.json' },
    { name: 'tokenizer.json' },
    { name: 'model.safetensors', sha256 },
  ],
  licence: 'Apache-2.0',
})

export const FLAN_T5 = {
  base: compact({
    kind: 't5',
    name: 'Flan-T5 base',
    repository: 'google/flan-t5-base',
    revision: '7bcac572ce56db69c1ea7c8af255c5d7c9672fc2',
    sha256: '1dfb70afdcedceb9f9fae2f9b68e004ad934361fb35b9b2bd50b45ea90790fc8',
    languages: READ,
    writes: ['en'],
    memoryMb: 500,
  }),
  large: compact({
    kind: 't5',
    name: 'Flan-T5 large',
    repository: 'google/flan-t5-large',
    revision: '0613663d0d48ea86ba8cb3d7a44f0f65dc596a2a',
    sha256: 'a9dd06ce490f139af36e9eb77dd3758b4fd07a08a73d5a1abe5ff2591e2d388e',
    languages: READ,
    writes: ['en', 'es'],
    memoryMb: 1100,
  }),
}

export const T5 = compact({
  kind: 't5',
  name: 'T5 base',
  repository: 'google-t5/t5-base',
  revision: 'a9723ea7f1b39c1eae772870f3b547bf6ef7e6c1',
  sha256: 'a90903540cc02cbeb7ff9f823f1a80eb778c7e22426a0e620b01c77a5ec8f5b4',
  languages: ['en'],
  writes: ['de', 'fr'],
  memoryMb: 450,
})

export const MEANING_CHECK = compact({
  kind: 'meaning',
  name: 'Multilingual MiniLM',
  repository: 'sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2',
  revision: 'e8f8c211226b894fcb81acc59f3b34ba3efd5f42',
  sha256: 'eaa086f0ffee582aeb45b36e34cdd1fe2d6de2bef61f8a559a1bbc9bd955917b',
  languages: READ,
  writes: [],
  memoryMb: 450,
})
