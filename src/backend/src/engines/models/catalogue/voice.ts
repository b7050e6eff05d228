import type { Lang } from '@hearleaf/contracts'
import type { Model } from '../model'

/** Its first file is the network, and its second the settings. */
function piper(lang: Lang, name: string, licence: string, sha256?: string): Model {
  const file = `${lang}/${name.replaceAll('-', '/')}/${name}.onnx`
  return {
    name,
    repository: 'rhasspy/piper-voices',
    // Earlier revisions of several voices descend from recordings that forbid commercial use.
    revision: '787e2bde51f316fdd6727dbe37b765f37c766413',
    files: [{ name: file, sha256 }, { name: `${file}.json` }],
    languages: [lang],
    licence,
  }
}

/** One for each language. Piper lists each as trained only on recordings that allow commercial use. */
export const PREMIUM_VOICES: readonly Model[] = [
  piper(
    'en',
    'en_US-ljspeech-medium',
    'public domain',
    '6f52a751e2349abe7a76735eb09dc1875298c77ea2342ffd2fef79ff81b87f22'
  ),
  piper('de', 'de_DE-thorsten-medium', 'CC0-1.0'),
  piper('es', 'es_ES-davefx-medium', 'CC0-1.0'),
  piper('fr', 'fr_FR-siwis-medium', 'CC-BY-4.0'),
  piper('it', 'it_IT-serena-medium', 'CC-BY-4.0'),
  piper('nl', 'nl_NL-pim-medium', 'CC0-1.0'),
  piper('pl', 'pl_PL-darkman-medium', 'CC0-1.0'),
  piper('pt', 'pt_BR-cadu-medium', 'CC0-1.0'),
  piper('ru', 'ru_RU-denis-medium', 'CC0-1.0'),
  piper('uk', 'uk_UA-lada-x_low', 'Apache-2.0'),
]

/** By the names that sherpa-onnx gives them. */
export const POCKET_FILES = {
  lmFlow: 'lm_flow.int8.onnx',
  lmMain: 'lm_main.int8.onnx',
  encoder: 'encoder.onnx',
  decoder: 'decoder.int8.onnx',
  textConditioner: 'text_conditioner.onnx',
  vocabJson: 'vocab.json',
  tokenScoresJson: 'token_scores.json',
}

export const MY_VOICE_MODEL: Model = {
  name: 'Pocket TTS',
  repository: 'csukuangfj2/sherpa-onnx-pocket-tts-int8-2026-01-26',
  revision: 'main',
  files: Object.values(POCKET_FILES).map((name) => ({ name })),
  languages: ['en'],
  licence: 'CC-BY-4.0',
}
