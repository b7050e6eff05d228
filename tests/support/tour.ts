import { expect } from 'vitest'
import { createI18n } from '../../src/mobile/src/i18n/create-i18n'
import { inspect, openPhone } from './app'

const TRAITS = {
  wide: { width: 430, height: 900 },
  dark: { colorScheme: 'dark' },
  contrast: { highContrast: true },
  large: { textScale: 2 },
}

/** A look is an interface language and any of the above, as in TOUR=en.wide,ar.dark.contrast. */
export const TOURED_LOOKS = (process.env.TOUR ?? 'de.large').split(',')

/** A control's name has no soft hyphens, and only plain spaces. */
const literally = (name) =>
  name
    .replaceAll('\u00ad', '')
    .replace(/\s/g, ' ')
    .replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')

/** The words that reach beyond the left or the right edge of the screen. */
function wordsCutOff() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  const cutOff = []
  while (texts.nextNode()) {
    const { left, right } = texts.currentNode.parentElement.getBoundingClientRect()
    if (left < -1 || right > innerWidth + 1) cutOff.push(texts.currentNode.data)
  }
  return cutOff
}

/** A phone in one of the looks, whose controls are found by the keys of their names. */
export async function startTour(server, look, account) {
  const [uiLang, ...traits] = look.split('.')
  const settings = Object.assign({}, ...traits.map((trait) => TRAITS[trait]))
  const { width = 360, height = 780, colorScheme, ...display } = settings
  await account.patch('/me', { uiLang, nativeLang: uiLang, ...display })
  const device = { viewport: { width, height }, colorScheme, locale: uiLang }
  const phone = await openPhone(server, { account, ...device })
  const { t } = createI18n(uiLang)

  // The last one, since a sheet or a dialog comes after the screen that it covers.
  const named = (role, name) =>
    phone.role(role, new RegExp(`^${literally(name)}(?!\\p{L})`, 'u')).last()
  const tap = (key, role = 'button') => named(role, t(key)).click()

  async function see(name, awaited) {
    if (awaited) await phone.text(awaited).waitFor()
    await inspect(phone, `${look}/${name}`)
    expect(await phone.page.evaluate(wordsCutOff), name).toEqual([])
  }

  return {
    ...phone,
    account,
    uiLang,
    t,
    named,
    tap,
    see,
    type: (key, text) => named('textbox', t(key)).fill(text),
    back: () => phone.button(t('common.back')).click(),
    async listenFor(text) {
      await tap('voice.read')
      const spoken = async () =>
        (await phone.outputs('spoken')).map((output) => output.text).join(' ')
      await expect.poll(spoken).toContain(text)
    },
    /** Looks at the sheet or the dialog that is opening, and closes it. */
    async seeAndClose(name) {
      const overlay = phone.page.getByRole('dialog').last()
      await overlay.getByRole('button').first().waitFor()
      await see(name)
      await phone.page.keyboard.press('Escape')
      await overlay.waitFor({ state: 'hidden' })
    },
  }
}
