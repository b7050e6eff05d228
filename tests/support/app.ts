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
const JITTER_MS = Number(process.env.JITTER_MS ?? 0)

/** Chromium's own reports of a refused or failed request, which the app is expected to handle. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/

const opened = new Map()

afterAll(() => Promise.all([...opened.values()].map(async (opening) => (await opening).close())))

function oncePerFile(key, open) {
  if (!opened.has(key)) opened.set(key, open())
  return opened.get(key)
}

function launchChromium() {
  const args = ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required']
  return chromium.launch({ executablePath: findChromium(), args })
}

/** A page with storage of its own, closed with the test. A console error or warning fails the test. */
export async function openPage(options) {
  const browser = await oncePerFile('browser', launchChromium)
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

function delayRequests(longestMs) {
  const { send } = XMLHttpRequest.prototype
  XMLHttpRequest.prototype.send = function (body) {
    const sendUnlessAborted = () => this.readyState === this.OPENED && send.call(this, body)
    setTimeout(sendUnlessAborted, Math.random() * longestMs)
  }
}

/** The app on a phone of its own, signed in if `account` is given. Other options go to `openPage`. */
export async function openPhone(server, { account, ...options } = {}) {
  const site = await oncePerFile(server.url, () => serveBuiltApp(inject('appFolder'), server.url))
  const page = await openPage({ ...PHONE, ...options })
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA })
  if (JITTER_MS) await page.addInitScript(delayRequests, JITTER_MS)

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

/** Takes a picture of a screen, and has axe check it. */
export async function inspect({ page }, name) {
  await screenshot(page, name)
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`))
  expect(faults).toEqual([])
}

/** The buttons whose words overflow them, or that reach beyond the screen. */
export const buttonsCutOff = ({ page }) =>
  page.getByRole('button').evaluateAll((buttons) => {
    const isCutOff = (button) =>
      button.scrollWidth > button.offsetWidth + 1 ||
      button.getBoundingClientRect().right > innerWidth
    return buttons.filter(isCutOff).map((button) => button.textContent)
  })

/** Saves a picture only where SCREENSHOTS names a folder. */
export async function screenshot(page, name) {
  const folder = process.env.SCREENSHOTS
  if (folder)
    await page.screenshot({ path: path.join(folder, `${name}.png`), animations: 'disabled' })
}
