import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngines } from '@hearleaf/backend/src/engines/create-engines'
import { TurnsService } from '@hearleaf/backend/src/features/transcription/turns.service'
import { decodeClip } from '@hearleaf/backend/src/media/clip'
import { expect, test } from 'vitest'
import { bodyOf } from '../../dev/server/api-note'
import { outcome } from '../support/notes'
import { serverForFile } from '../support/server'

const { speech, premiumVoice } = createEngines(process.env, createLog('silent'))
const server = await serverForFile({ engines: { speech, premiumVoice } })
const account = await server.signUp({ plan: 'voicepro' })

const spoken = (text) =>
  bodyOf(account.post('/voices/speech', { voice: 'premium', lang: 'en', text }))

test('the recogniser hears the right words in the Premium voice', async () => {
  const wav = await spoken('Good morning. The museum is open until the evening.')
  const turns = server.app.get(TurnsService)
  const { text } = await turns.transcribe(account.user.id, await decodeClip(wav), 'en')
  expect(text).toMatch(/^Good morning\W+the museum is open until the evening\.$/i)
})

test('the recogniser accepts a reading of the My Voice prompt, and not that of an earlier one', async () => {
  const consent = { agreedAt: new Date().toISOString(), text: 'Hearleaf may copy my voice.' }
  const readPrompt = async () =>
    spoken((await bodyOf(account.post('/me/voice/prompt', consent))).text)
  const [earlier, current] = [await readPrompt(), await readPrompt()]

  expect(outcome(await account.put('/me/voice', earlier))).toBe('422 voice_reading_mismatch')
  expect(outcome(await account.put('/me/voice', current))).toBe('200')
})
