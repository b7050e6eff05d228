import './plural-rules'
import type { Lang } from '@hearleaf/contracts'
import { createInstance, type i18n as I18n } from 'i18next'
import ar from './locales/ar.json'
import de from './locales/de.json'
import en from './locales/en.json'
import es from './locales/es.json'
import fr from './locales/fr.json'
import hi from './locales/hi.json'
import it from './locales/it.json'
import ja from './locales/ja.json'
import pt from './locales/pt.json'
import ru from './locales/ru.json'
import uk from './locales/uk.json'
import zhHans from './locales/zh-Hans.json'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** All are at hand, since a note is exported and read aloud with the words of its own language. */
const LOCALES = { ar, de, en, es, fr, hi, it, ja, pt, ru, uk, 'zh-Hans': zhHans }

export function createI18n(lang: Lang): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: lang,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([tag, translation]) => [tag, { translation }])
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return i18n
}
