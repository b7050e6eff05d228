import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { writeWav } from '@hearleaf/contracts'
import { bytesOf } from '../../dev/server/api-note'
import { cannedTone } from '../../dev/server/canned/speech'
import { joinPcm, silence } from '../../dev/server/pcm'

/** Has the microphone hear these canned sentences, as soon as it records, and then silence. */
export async function say(phone, sentences, { speed = 4 } = {}) {
  const sounds = sentences.flatMap((n) => [cannedTone(n, 1500), silence(600)])
  const folder = await mkdtemp(path.join(tmpdir(), 'hearleaf-speech-'))
  const file = path.join(folder, 'speech.wav')
  await writeFile(file, writeWav(bytesOf(joinPcm([silence(400), ...sounds]))))
  await phone.hear(file, { speed })
  await rm(folder, { recursive: true })
}

/** From the Transcribe screen, for an account's first recording. */
export async function tapRecord(phone) {
  await phone.button('Record').click()
  await phone.button('Start recording').click()
  await phone.text('Recording · saved on this phone').waitFor()
}

/** From Home. */
export async function startRecording(phone, sentences = []) {
  await say(phone, sentences)
  await phone.button('Transcribe').click()
  await tapRecord(phone)
}

export const finalLines = (phone) => phone.page.getByTestId('segment').filter({ visible: true })

export const newestNote = async (account) => (await account.get('/sync')).body.notes.at(-1)
