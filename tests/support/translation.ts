import { noteTranslationSchema } from '@hearleaf/contracts'
import { expect } from 'vitest'
import { ApiNote, bodyOf } from '../../dev/server/api-note'
import { silence } from '../../dev/server/pcm'
import { dictate } from './notes'

/** A note of a new Plus account with these sentences, on a server that transcribes nothing. */
export async function noteToTranslate(server, texts, options) {
  const {
    isStopped = true,
    lengthMs = isStopped ? 1000 * texts.length : 10_000,
    ...fields
  } = options
  const account = await server.signUp({ plan: 'plus' })
  const note = await ApiNote.create(account)
  const consent = { agreedAt: new Date().toISOString(), text: 'All present agreed.' }
  await bodyOf(account.patch(note.path, { translate: true, consent, ...fields }))
  await note.upload(silence(lengthMs))
  if (isStopped) await note.stop()
  if (texts.length > 0) await dictate(server, note, texts)

  const translation = async () =>
    noteTranslationSchema.parse(await bodyOf(account.get(`${note.path}/translation`)))
  return Object.assign(note, {
    format: async () => (await bodyOf(account.post(`${note.path}/format`))).body,
    translateInto: (lang) => account.post(`${note.path}/translation`, { lang }),
    async settled(waiting) {
      await expect.poll(async () => (await translation()).status, waiting).not.toBe('pending')
      return translation()
    },
  })
}
