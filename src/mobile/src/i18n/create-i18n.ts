import './plural-rules'
import type { Lang } from '@hearleaf/contracts'
import { createInstance, type i18n as I18n } from 'i18next'
import { en } from './locales/en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export function createI18n(lang: Lang): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: lang,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return i18n
}
