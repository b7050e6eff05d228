import { englishNameOf, type Lang } from '@hearleaf/contracts'
import type { EngineContext } from '../engine-context'
import { createLanguageModel } from '../language-model/create-language-model'
import type { Prompt } from '../language-model/language-model'
import { FULL_TRANSLATOR } from '../models/catalogue/translation'
import type { TranslationEngine } from './translation-engine'

/** Hy-MT takes the bare names for these languages in the scripts that are used in China. */
const SCRIPTS: Partial<Record<Lang, string>> = { kk: 'Cyrillic ', mn: 'Cyrillic ' }

/** A second attempt must ask differently, since the same prompt gives the same answer. */
const DEMANDS = ['', ' Translate all of it, and keep every number, unit and name as it is.']

/** It stays close to the form that Hy-MT was trained on, which has no system prompt. */
function promptFor(text: string, to: Lang, extra = ''): Prompt {
  const language = (SCRIPTS[to] ?? '') + englishNameOf(to)
  const task = `Translate the following text into ${language}.${extra} Output only the translation, without any explanation:`
  return { user: `${task}\n\n${text}`, maxTokens: Math.min(2048, 64 + 2 * Buffer.byteLength(text)) }
}

/** A GGUF model, or the operator's server. */
export function createFullTranslator(context: EngineContext): TranslationEngine {
  const { complete, ...engine } = createLanguageModel(context, {
    name: 'translation',
    model: FULL_TRANSLATOR,
    contextTokens: 4096,
    async passes(ask) {
      const { text } = await ask(promptFor('El tren sale en 12 minutos.', 'en'))
      return /train.*(12|twelve) minutes/i.test(text)
    },
  })
  const languages = [...FULL_TRANSLATOR.languages]

  return {
    ...engine,
    pairs: () =>
      engine.status().state === 'ready'
        ? [{ from: languages, to: languages, quality: 'full' }]
        : [],
    async translate({ text, to, accepts }, demand) {
      for (const extra of DEMANDS) {
        const answer = await complete(promptFor(text, to, extra), demand)
        const translation = answer.text.replaceAll('\0', '').trim()
        // One sentence went in, so a second line is the model's own remark.
        const isPlain = !answer.cutOff && !translation.includes('\n')
        if (isPlain && accepts(translation)) return translation
      }
      return null
    },
  }
}
