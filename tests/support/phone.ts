import { expect, onTestFinished } from 'vitest'
import { cannedLecture } from '../../bench/simulation/lecture'
import { SimulatedPhone } from '../../dev/simulation/simulated-phone'

export const PLATFORMS = ['ios', 'android']

const lectures = {}

/** The app without screens, signed in, and switched off with the test. It must report no crash. */
export async function phoneFor(server, account, platform = 'ios') {
  lectures[platform] ??= cannedLecture(platform)
  const phone = await SimulatedPhone.start(server.url, platform, lectures[platform])
  onTestFinished(async () => {
    await phone.switchOff()
    expect(phone.crashes).toEqual([])
  })
  await phone.signIn(account)
  return phone
}

export const viewOf = (phone) => phone.account.recorder.store.getState()

export const transcriptOf = (phone, noteId) => phone.account.transcripts.store.getState()[noteId]
