import type { i18n as I18n } from 'i18next'
import { createContext, use } from 'react'

/** A page keeps its language, so this does the job of react-i18next without its weight. */
export const I18nContext = createContext<I18n | null>(null)

export const useI18n = (): I18n => use(I18nContext)!
