import { isDeepStrictEqual } from 'node:util'
import type { FormattedDoc, Note } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { NotesService } from '@/features/notes/notes.service'
import { Refusal } from '@/http/refusal'
import { DocumentsRepository } from './documents.repository'
import { DocumentsService } from './documents.service'
import type { StoredDocument } from './documents.table'
import { Finder } from './finder'
import { hasFinder } from './pipeline'
import { basisOf, RunsService } from './runs.service'

const awaitsText = (note: Note): boolean =>
  note.state === 'stopped' && note.transcription === 'pending'

/**
 * What a request to format amounts to. It is a `repeat` where a new run would give the same
 * document, so a double tap or a lost answer costs nothing. A `mend` words what an earlier, paid
 * run could not.
 */
function natureOf(
  note: Note,
  earlier: StoredDocument | undefined,
  hasModel: boolean
): 'new' | 'repeat' | 'mend' {
  if (!earlier || earlier.status === 'failed') return 'new'
  const { run, status, edited, progress } = earlier
  if (run.basis && !isDeepStrictEqual(run.basis, basisOf(note))) return 'new'
  if (status === 'pending') return 'repeat'
  if (edited || awaitsText(note)) return 'new'
  const isWhole = progress.total > 0 && progress.failed === 0
  if (isWhole || !hasModel) return 'repeat'
  return hasFinder(note.docType, note.sourceLang) ? 'mend' : 'new'
}

@Injectable()
export class FormattingService {
  constructor(
    private readonly documents: DocumentsService,
    private readonly entitlements: EntitlementsService,
    private readonly finder: Finder,
    private readonly notes: NotesService,
    private readonly runs: RunsService,
    private readonly stored: DocumentsRepository
  ) {}

  async format(userId: string, noteId: string, replacedEdition?: number): Promise<FormattedDoc> {
    const note = await this.notes.get(userId, noteId)
    const { plan } = await this.entitlements.get(userId)
    if (plan === 'free') throw new Refusal('plan_required')

    const earlier = await this.stored.find(noteId)
    const hasModel = this.runs.hasModelFor(note)
    const nature = natureOf(note, earlier, hasModel)
    const isLate = replacedEdition !== undefined && replacedEdition < (earlier?.edition ?? 0)
    if (nature === 'repeat' || isLate) return this.documents.get(userId, noteId)
    const charge = nature === 'new' ? 1 : 0
    await this.entitlements.require(userId, 'formatRuns', charge)

    const subject =
      !awaitsText(note) && (await this.runs.subjectOf(noteId, basisOf(note), hasModel))
    const found = subject && (await this.finder.find(userId, subject))

    // Finding holds no lock, so another request, or Clear, may have come between.
    const isStored = await this.notes.withLock(noteId, async (current) => {
      const isStale =
        current.documentVersion !== note.documentVersion || current.revision !== note.revision
      if (isStale) return false
      await (found ? this.runs.begin(note, earlier, found, charge) : this.runs.wait(note, earlier))
      return true
    })
    return isStored
      ? this.documents.get(userId, noteId)
      : this.format(userId, noteId, replacedEdition)
  }
}
