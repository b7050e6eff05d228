import { LANGUAGES } from '@hearleaf/contracts'
import { beforeEach, expect, test } from 'vitest'
import { createCannedSpeech } from '../../dev/server/canned/speech'
import { createCannedVoice } from '../../dev/server/canned/voice'
import { inspect, openPhone, screenshot } from '../support/app'
import { serverForFile } from '../support/server'
import { holdAndSay, leaveOnly, left, typeAndSend } from '../support/talk'

const OUTPUT = '[es] Good morning to you all.'

let engines
beforeEach(() => void (engines = { spoken: [], isDown: false, heard: '' }))

function watchedVoice(name) {
  const canned = createCannedVoice(LANGUAGES)
  return {
    ...canned,
    async speak(request, demand) {
      if (engines.isDown) throw new Error('The voice is down')
      engines.spoken.push(`${name}: ${request.text}`)
      return canned.speak(request, demand)
    },
  }
}

const server = await serverForFile({
  engines: {
    premiumVoice: watchedVoice('premium'),
    myVoice: watchedVoice('myvoice'),
    speech: {
      ...createCannedSpeech(),
      transcribe: async () => [{ kind: 'speech', startMs: 0, endMs: 1500, text: engines.heard }],
    },
  },
})

async function phoneWithPremiumVoice(plan = 'lite') {
  const account = await server.signUp({ plan })
  await account.patch('/me', { voicePref: 'premium' })
  return { account, phone: await openPhone(server, { account }) }
}

async function translate(phone) {
  await phone.button('Translate').click()
  await phone.field('Text to translate').fill('Good morning to you all.')
  await phone.button('Translate').click()
}

test('check 11: at a premium voice quota of 0, the device’s voice plays a translation', async () => {
  const { account, phone } = await phoneWithPremiumVoice()
  await leaveOnly(server, account, 'premiumVoiceChars', OUTPUT.length)
  await translate(phone)
  const playing = phone.page.evaluate(
    () => new Promise((resolve) => window.controls.onChange('playingMs', () => resolve()))
  )
  await phone.button('Play').click()
  await playing
  await phone.button('Play').waitFor()
  expect(await left(account, 'premiumVoiceChars')).toBe(0)
  expect(await phone.outputs('spoken')).toEqual([])

  await phone.button('Play').click()
  await expect.poll(() => phone.outputs('spoken')).toMatchObject([{ text: OUTPUT, detail: 'es' }])
  expect(engines.spoken).toEqual([`premium: ${OUTPUT}`])
})

test('the device steps in on failure and offline, and without a voice the text stays', async () => {
  const { account, phone } = await phoneWithPremiumVoice()
  await translate(phone)
  engines.isDown = true
  await phone.button('Play').click()
  await expect.poll(() => phone.outputs('spoken')).toHaveLength(1)
  await phone.set({ airplane: true })
  await phone.button('Play').click()
  await expect.poll(() => phone.outputs('spoken')).toHaveLength(2)
  await phone.set({ noVoices: true })
  await phone.button('Play').click()
  await phone.text('This phone has no voice for Español').waitFor()
  expect(await phone.text(OUTPUT).isVisible()).toBe(true)
  expect(await left(account, 'premiumVoiceChars')).toBe(20_000)
})

test('My Voice needs consent and a reading, speaks only its owner’s words, and can be deleted', async () => {
  const { account, phone } = await phoneWithPremiumVoice('voicepro')
  await phone.button('Settings').click()
  await phone.role('radio', /^My Voice/).click()
  expect(await phone.button('Continue').isDisabled()).toBe(true)
  await phone.role('checkbox', /^This is my own voice/).click()
  await inspect(phone, 'my-voice-consent')
  await phone.button('Continue').click()
  engines.heard = 'Something else entirely.'
  await holdAndSay(phone, 'Hold to talk', [1])
  await phone.text('That didn’t match the text').waitFor()
  await screenshot(phone.page, 'my-voice-reading')
  engines.heard = await phone.page.getByTestId('voice-prompt').innerText()
  await holdAndSay(phone, 'Hold to talk', [1])
  await expect.poll(async () => (await account.get('/me')).body.voicePref).toBe('myvoice')

  await phone.restart()
  await phone.button('Live Chat').click()
  await phone.role('switch', 'Speak replies').click()
  await typeAndSend(phone, 'Type in English', 'Hello there.')
  await typeAndSend(phone, 'Type in Español', 'Buenas tardes.')
  await expect
    .poll(() => engines.spoken)
    .toEqual(['myvoice: [es] Hello there.', 'premium: [en] Buenas tardes.'])

  await phone.button('Back').click()
  await phone.button('Settings').click()
  await phone.button(/My Voice$/).click()
  await phone.button('Delete My Voice').click()
  await phone.button('Delete').click()
  await expect.poll(async () => (await account.get('/me/voice')).body.recordedAt).toBeNull()
})
