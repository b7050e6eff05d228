import { type Lang, LANGUAGES } from '@hearleaf/contracts'
import type { Model } from '../model'

export type WhisperModel = Model & {
  /** Every other language is offered with a warning that recognition is weak. */
  strongLanguages: readonly Lang[]
  /** What one worker needs at its peak. */
  memoryMb: number
}

type Release = Pick<WhisperModel, 'revision' | 'strongLanguages' | 'memoryMb'> & { sha256: string }

// prettier-ignore
const STRONG_FROM = {
  base: ['de', 'en', 'es', 'it', 'pt'],
  small: ['ca', 'fr', 'id', 'ja', 'ko', 'ms', 'nl', 'pl', 'ru', 'tr', 'uk', 'zh-Hans', 'zh-Hant'],
  medium: ['ar', 'bg', 'cs', 'da', 'el', 'fi', 'gl', 'hr', 'no', 'ro', 'sk', 'sv', 'tl', 'vi'],
} as const

function whisper(size: string, { sha256, ...release }: Release): WhisperModel {
  return {
    ...release,
    name: `Whisper ${size}`,
    repository: `openai/whisper-${size}`,
    files: [
      { name: 'config.json' },
      { name: 'generation_config.json' },
      { name: 'tokenizer.json' },
      { name: 'tokenizer_config.json' },
      { name: 'model.safetensors', sha256 },
    ],
    languages: LANGUAGES,
    licence: size.endsWith('turbo') ? 'MIT' : 'Apache-2.0',
  }
}

export const WHISPER_MODELS = {
  tiny: whisper('tiny', {
    revision: '169d4a4341b33bc18d8881c4b69c2e104e1cc0af',
    sha256: '7ebd0e69e78190ffe1438491fa05cc1f5c1aa3a4c4db3bc1723adbb551ea2395',
    strongLanguages: ['en'],
    memoryMb: 300,
  }),
  base: whisper('base', {
    revision: 'e37978b90ca9030d5170a5c07aadb050351a65bb',
    sha256: '07cadb9f25677c8d50df603e66a98fbd842cce45047139baeb16e6219a1e807b',
    strongLanguages: STRONG_FROM.base,
    memoryMb: 400,
  }),
  small: whisper('small', {
    revision: '973afd24965f72e36ca33b3055d56a652f456b4d',
    sha256: '1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b',
    strongLanguages: [...STRONG_FROM.base, ...STRONG_FROM.small],
    memoryMb: 950,
  }),
  medium: whisper('medium', {
    revision: 'abdf7c39ab9d0397620ccaea8974cc764cd0953e',
    sha256: '62f73550fa6db24b0c6f6c5962bd0dae80fa644e93cde9cd9c3792971b47fd28',
    strongLanguages: Object.values(STRONG_FROM).flat(),
    memoryMb: 2200,
  }),
  'large-v3-turbo': whisper('large-v3-turbo', {
    revision: '41f01f3fe87f28c78e2fbf8b568835947dd65ed9',
    sha256: '542566a422ae4f3fd23f1ba11add198fca01bbf82e66e6a2857b3f608b1eb9d1',
    strongLanguages: Object.values(STRONG_FROM).flat(),
    memoryMb: 1600,
  }),
}

export const WHISPER_SIZES = Object.keys(WHISPER_MODELS) as (keyof typeof WHISPER_MODELS)[]
