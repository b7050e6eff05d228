import { readFile } from 'node:fs/promises'
import path from 'node:path'
import axe from 'axe-core'
import { chromium } from 'playwright-core'
import { afterAll, expect, inject, onTestFinished } from 'vitest'
import { findChromium } from '../../dev/browser/chromium'
import { serveBuiltApp } from '../../dev/browser/serve'

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' }
const SAFE_AREA = { top: 24, bottom: 16 }
const WAIT_MS = Number(process.env.WAIT_MS ?? 60_000)

/** Chromium's own reports of a refused or failed request, which the app is expected to handle. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/

const browsers = new Map()
const sites = new Map()

afterAll(async () => {
  for (const opened of [...browsers.values(), ...sites.values()]) await (await opened).close()
})

function once(opened, key, open) {
  if (!opened.has(key)) opened.set(key, open())
  return opened.get(key)
}

function launchChromium(microphoneWav) {
  const args = ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required']
  if (microphoneWav)
    args.push(`--use-file-for-fake-audio-capture=${path.resolve(microphoneWav)}%noloop`)
  return chromium.launch({ executablePath: findChromium(), args })
}

/** A page with storage of its own, closed with the test. A console error or warning fails the test. */
export async function openPage({ microphoneWav, ...options } = {}) {
  const browser = await once(browsers, microphoneWav, () => launchChromium(microphoneWav))
  const context = await browser.newContext({
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
    ...options,
  })
  context.setDefaultTimeout(WAIT_MS)
  const complaints = []
  context.on('weberror', (failure) => complaints.push(failure.error().stack))
  context.on('console', (message) => {
    const isComplaint = ['error', 'warning'].includes(message.type())
    if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text())
  })
  const page = await context.newPage()
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) await screenshot(page, 'failed')
    await context.close()
    expect(complaints).toEqual([])
  })
  return Object.assign(page, { complaints })
}

/** The app on a phone of its own, signed in if `account` is given. Other options go to `openPage`. */
export async function openPhone(server, { account, ...options } = {}) {
  const site = await once(sites, server.url, () => serveBuiltApp(inject('appFolder'), server.url))
  const page = await openPage({ ...PHONE, ...options })
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA })

  const started = () => page.locator('body[data-started]').waitFor({ state: 'attached' })
  const login = account ? { email: account.user.email, password: account.password } : {}
  await page.goto(`${site.url}?${new URLSearchParams(login)}`)
  await started()

  const role = (kind, name) => page.getByRole(kind, { name, exact: true })
  return {
    page,
    role,
    button: (name) => role('button', name),
    field: (name) => role('textbox', name),
    /** Screens under the top one stay in the page, so only visible text counts. */
    text: (words) => page.getByText(words).filter({ visible: true }).first(),
    /** Ends the app without warning, as the system does, and starts it again. */
    async restart() {
      await page.reload()
      await started()
    },
    ...controlsOf(page),
  }
}

function controlsOf(page) {
  const set = (changes) => page.evaluate((changes) => window.controls.set(changes), changes)
  return {
    set,
    /** Puts an audio file in the microphone's place. It runs while the app records. */
    async hear(file, { speed = 1 } = {}) {
      const url = `data:application/octet-stream;base64,${await readFile(file, 'base64')}`
      await page.evaluate((tape) => window.controls.loadTape(...tape), [path.basename(file), url])
      await set({ tapeSpeed: speed })
    },
    heardAll: () =>
      page.waitForFunction(() => {
        const { heard, samples } = window.controls.state.tape
        return heard === samples.length
      }),
    playingMs: () => page.evaluate(() => window.controls.state.playingMs),
    async outputs(kind) {
      const outputs = await page.evaluate(() => window.controls.state.outputs)
      return outputs.filter((output) => output.kind === kind)
    },
  }
}

export async function expectAccessible(page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`))
  expect(faults).toEqual([])
}

/** Saves a picture only where SCREENSHOTS names a folder. */
export async function screenshot(page, name) {
  const folder = process.env.SCREENSHOTS
  if (folder)
    await page.screenshot({ path: path.join(folder, `${name}.png`), animations: 'disabled' })
}
