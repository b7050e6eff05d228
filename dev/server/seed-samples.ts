import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import path from 'node:path'
import { Database } from '@hearleaf/backend/src/database/database'
import { ImportService } from '@hearleaf/backend/src/features/audio/import.service'
import { NotesService } from '@hearleaf/backend/src/features/notes/notes.service'
import { TranscriptService } from '@hearleaf/backend/src/features/transcript/transcript.service'
import type { INestApplication } from '@nestjs/common'
import lecture from '../samples/lecture.json'
import meeting from '../samples/meeting.json'
import recipe from '../samples/recipe.json'

const SAMPLES = [
  { docType: 'recipe', title: 'Red lentil soup', segments: recipe.segments },
  { docType: 'meeting', title: 'Science fair planning', segments: meeting.segments },
  { docType: 'lecture', title: 'The water cycle', segments: lecture.segments },
] as const

/** Gives an account the sample recordings with their stored transcripts. */
export async function seedSamples(app: INestApplication, userId: string): Promise<void> {
  for (const { docType, title, segments } of SAMPLES) {
    const id = randomUUID()
    const recording = path.join(import.meta.dirname, `../samples/${docType}.opus`)
    // In one transaction, so that no worker finds audio without its text and transcribes it again.
    await app.get(Database).transaction(async () => {
      await app.get(NotesService).put(userId, id, {
        title,
        docType,
        sourceLang: 'en',
        targetLang: 'en',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      })
      const note = await app.get(ImportService).receive({ id, userId }, createReadStream(recording))
      await app.get(TranscriptService).commit(id, {
        revision: note.revision,
        fromMs: 0,
        toMs: note.audioMs,
        segments: segments.map(({ index, ...timedText }) => ({ kind: 'speech', ...timedText })),
      })
    })
  }
}
