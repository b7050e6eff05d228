import path from 'node:path'
import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngines } from '@hearleaf/backend/src/engines/create-engines'
import { TurnsService } from '@hearleaf/backend/src/features/transcription/turns.service'
import { decodeClip } from '@hearleaf/backend/src/media/clip'
import { expect, test } from 'vitest'
import { bodyOf } from '../../dev/server/api-note'
import { pcmFrom } from '../../dev/server/pcm'
import { outcome, query, wavOf } from '../support/notes'
import { serverForFile } from '../support/server'

const { speech, premiumVoice } = createEngines(process.env, createLog('silent'))
const server = await serverForFile({ engines: { speech, premiumVoice } })
const account = await server.signUp({ plan: 'voicepro' })

test('the recogniser hears the right words in the Premium voice', async () => {
  const said = 'Good morning. The museum and the library are open until the evening on Saturday.'
  const wav = await bodyOf(
    account.post('/voices/speech', { voice: 'premium', lang: 'en', text: said })
  )
  const turns = server.app.get(TurnsService)
  const { text } = await turns.transcribe(account.user.id, await decodeClip(wav), 'en')
  // Piper adds noise of its own, so no two readings are alike.
  const heard = text.toLowerCase().match(/morning|museum|library|open|evening|saturday/g)
  expect(new Set(heard).size).toBeGreaterThanOrEqual(4)
})

test('the recogniser accepts a reading of the My Voice prompt, and not that of another', async () => {
  const consent = { agreedAt: new Date().toISOString(), text: 'Hearleaf may copy my voice.' }
  const reading = await pcmFrom(
    '-i',
    path.join(import.meta.dirname, '../fixtures/speech/reading.opus')
  )
  async function readAgainst(words) {
    await bodyOf(account.post('/me/voice/prompt', consent))
    await query(server, 'update voice_prompts set check_words = $1', [words.split(' ')])
    return outcome(await account.put('/me/voice', wavOf(reading)))
  }

  expect(await readAgainst('apple castle doctor river tiger window')).toBe(
    '422 voice_reading_mismatch'
  )
  expect(await readAgainst('banana elephant hospital guitar umbrella mountain')).toBe('200')
})
