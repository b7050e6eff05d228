import {
  type HistoryClearing,
  NO_RENDERING,
  type TranslationItem,
  type TranslationRequest,
} from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { Database } from '@/database/database'
import { isWhole, RenderingService } from '@/features/interpreter/rendering.service'
import { Refusal } from '@/http/refusal'
import { HistoryRepository } from './history.repository'
import type { ItemRow } from './history.table'

const toItem = ({ fingerprint, translated, createdAt, ...row }: ItemRow): TranslationItem => ({
  ...row,
  output: translated ?? row.input,
  createdAt: createdAt.toISOString(),
})

@Injectable()
export class TranslateService {
  constructor(
    private readonly items: HistoryRepository,
    private readonly renderings: RenderingService,
    private readonly database: Database
  ) {}

  async translate(userId: string, request: TranslationRequest): Promise<TranslationItem> {
    const source = { text: request.input, lang: request.sourceLang, targetLang: request.targetLang }
    const cached = (await this.items.find(userId, request)) ?? NO_RENDERING
    const made = this.renderings.isWanted(source, cached)
      ? await this.renderings.make(source, { userId, isFree: isWhole(cached) })
      : cached
    return this.database.transaction(async () => {
      const stored = await this.items.putOnTop(userId, request)
      const rendering = await this.renderings.settle(userId, stored, made)
      const { problem } = rendering
      if (problem && problem !== 'partial') throw new Refusal(problem)
      await this.items.setRendering(stored.id, rendering)
      return toItem({ ...stored, ...rendering })
    })
  }

  async history(userId: string, limit?: number): Promise<TranslationItem[]> {
    return (await this.items.newest(userId, limit)).map(toItem)
  }

  clear(userId: string, { upTo }: HistoryClearing): Promise<void> {
    return this.items.remove(userId, upTo ? new Date(upTo) : undefined)
  }
}
