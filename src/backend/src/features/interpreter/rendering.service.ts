import {
  isUntried,
  isWorthRetrying,
  type Lang,
  NO_RENDERING,
  type Rendering,
  renderingSchema,
  untranslatedSchema,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import type { Urgency } from '@/engines/engine'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { TranslatorService } from '@/features/translation/translator.service'
import { ignoreRefusal, Refusal } from '@/http/refusal'

/** Anything longer was pasted, and must not hold up live speech. */
const LONGEST_TURN = 500

/** How soon a job that waits for the translator looks again. */
export const WAITING_MS = 2000

type Pair = { lang: Lang; targetLang: Lang }

type Order = { userId: string; isFree: boolean; urgency?: Urgency; signal?: AbortSignal }

/** Only a whole translation is paid for. */
export const isWhole = ({ translated, problem }: Rendering): boolean =>
  translated !== null && problem === null

/** Translates in two steps: `make` outside any transaction, and `settle` in the one that stores. */
@Injectable()
export class RenderingService {
  constructor(
    private readonly translator: TranslatorService,
    private readonly entitlements: EntitlementsService
  ) {}

  isWanted({ lang, targetLang }: Pair, stored: Rendering): boolean {
    if (lang === targetLang) return false
    return (
      isUntried(stored) || isWorthRetrying(stored, this.translator.qualityFor(lang, targetLang))
    )
  }

  /** True while a worker that has just started may yet come to offer this pair. */
  mustWait({ lang, targetLang }: Pair): boolean {
    return this.translator.isPreparing() && !this.translator.qualityFor(lang, targetLang)
  }

  /** Where there is no translation to be had, the rendering says why. */
  async make(
    { text, lang, targetLang }: Pair & { text: string },
    order: Order
  ): Promise<Rendering> {
    const { userId, isFree, signal } = order
    const urgency = text.length > LONGEST_TURN ? 'backlog' : (order.urgency ?? 'turn')
    try {
      if (!isFree && this.translator.qualityFor(lang, targetLang)) {
        await this.entitlements.require(userId, 'translations', 1)
      }
      const made = await this.translator.translate(
        { text, from: lang, to: targetLang },
        { userId, urgency, signal }
      )
      return {
        translated: made.text,
        quality: made.quality,
        problem: made.isWhole ? null : 'partial',
      }
    } catch (error) {
      signal?.throwIfAborted()
      const problem = error instanceof Refusal && untranslatedSchema.safeParse(error.code).data
      if (!problem) throw error
      return { ...NO_RENDERING, problem }
    }
  }

  /** Gives the rendering to keep, and charges for the first whole one. Lock `stored` before. */
  async settle(payerId: string | null, stored: Rendering, made: Rendering): Promise<Rendering> {
    const isDue = payerId !== null && isWhole(made) && !isWhole(stored)
    const isUnpaid =
      isDue &&
      (await this.entitlements.spend(payerId, 'translations', 1).catch(ignoreRefusal)) === null
    const latest: Rendering = isUnpaid ? { ...NO_RENDERING, problem: 'out_of_translations' } : made
    return renderingSchema.parse(stored.translated === null || isWhole(latest) ? latest : stored)
  }
}
