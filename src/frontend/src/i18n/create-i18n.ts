import { pickUiLanguage } from '@hearleaf/contracts'
import { createInstance, type i18n as I18n } from 'i18next'
import type en from './locales/en.json'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const LOCALES = import.meta.glob<typeof en>('./locales/*.json', { import: 'default' })

/** Fetches the reader's language, and no other. */
export async function createI18n(preferred: readonly string[]): Promise<I18n> {
  const lng = pickUiLanguage(preferred)
  const translation = await LOCALES[`./locales/${lng}.json`]!()
  const i18n = createInstance()
  await i18n.init({
    lng,
    resources: { [lng]: { translation } },
    interpolation: { escapeValue: false },
  })
  return i18n
}
