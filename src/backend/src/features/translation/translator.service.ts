import { setTimeout as sleep } from 'node:timers/promises'
import {
  type Lang,
  qualityFor,
  type TranslationPairs,
  type TranslationQuality,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { Log } from '@/config/log'
import type { Demand } from '@/engines/engine'
import { Engines } from '@/engines/engines'
import type { Direction } from '@/engines/translation/translation-engine'
import { Refusal } from '@/http/refusal'
import { fromLines, toLines } from './text/layout'
import { type Sentence, translateSentence } from './text/sentence'

export type TextToTranslate = Direction & { text: string }

export type Translated = {
  text: string
  /** Null where both languages are the same. */
  quality: TranslationQuality | null
  /** False where some sentences could not be trusted, and stand in the original. */
  isWhole: boolean
}

const SENTENCES_AT_ONCE = 3
/** Enough for a model on disk to load after a restart, and too little for a download. */
const LOADING_MS = 15_000

/** Translates whole texts, a sentence at a time. It charges nothing. */
@Injectable()
export class TranslatorService {
  /** Final text often repeats its draft, and a document quotes its transcript. */
  private readonly recent = new LRUCache<string, string>({
    max: 5000,
    ttl: 5 * 60_000,
    ttlAutopurge: true,
  })

  constructor(
    private readonly engines: Engines,
    private readonly log: Log
  ) {}

  offers(): TranslationPairs[] {
    return this.engines.translation.pairs()
  }

  qualityFor(from: Lang, to: Lang): TranslationQuality | undefined {
    return qualityFor(this.offers(), from, to)
  }

  /** While this holds, a pair that is missing may still come. */
  isPreparing(): boolean {
    return this.engines.translation.status().state === 'preparing'
  }

  async translate(request: TextToTranslate, demand: Demand): Promise<Translated> {
    const { from, to } = request
    if (from === to) return { text: request.text, quality: null, isWhole: true }
    if (!this.qualityFor(from, to) && this.isPreparing()) {
      await Promise.race([
        this.engines.translation.prepare(),
        sleep(LOADING_MS, null, { ref: false }),
      ])
    }
    const quality = this.qualityFor(from, to)
    if (!quality) throw new Refusal(this.isPreparing() ? 'translation_failed' : 'pair_unsupported')
    const { text, trusted, untrusted } = await this.attempt(
      { ...request, quality, names: [] },
      demand
    )
    if (trusted === 0 && untrusted > 0) throw new Refusal('translation_failed')
    return { text, quality, isWhole: untrusted === 0 }
  }

  /** Null unless every sentence can be trusted. Only a failing engine is a refusal. */
  async translateWholly(request: Sentence, demand: Demand): Promise<string | null> {
    const { text, untrusted } = await this.attempt(request, demand)
    return untrusted === 0 ? text : null
  }

  private async attempt(
    request: Sentence,
    demand: Demand
  ): Promise<{ text: string; trusted: number; untrusted: number }> {
    const lines = toLines(request.text, request.from)
    const originals = new Set(lines.flatMap(({ sentences }) => sentences))
    const translations = new Map<string, string>()
    const limit = pLimit(SENTENCES_AT_ONCE)
    try {
      await limit.map(originals, async (text) => {
        const translation = await this.sentence({ ...request, text }, demand)
        if (translation !== null) translations.set(text, translation)
      })
    } catch (err) {
      limit.clearQueue()
      if (!demand.signal?.aborted) this.log.warn({ err }, 'The translator failed')
      throw new Refusal('translation_failed')
    }
    const translated = lines.map((line) => ({
      ...line,
      sentences: line.sentences.map((original) => translations.get(original) ?? original),
    }))
    const { size: trusted } = translations
    return { text: fromLines(translated, request.to), trusted, untrusted: originals.size - trusted }
  }

  private async sentence(sentence: Sentence, demand: Demand): Promise<string | null> {
    const { text, from, to, quality, names, isRecipe = false } = sentence
    const ownNames = names.filter((name) => text.split(/\P{L}+/u).includes(name))
    // Shared between users, a quick answer would tell one of them what another had said.
    const key = JSON.stringify([demand.userId, from, to, quality, isRecipe, ownNames, text])
    const translation =
      this.recent.get(key) ??
      (await translateSentence(this.engines.translation, { ...sentence, names: ownNames }, demand))
    if (translation !== null) this.recent.set(key, translation)
    return translation
  }
}
