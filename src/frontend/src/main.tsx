import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from '@/App'
import { createI18n } from '@/i18n/create-i18n'
import { I18nContext } from '@/i18n/useI18n'
import '@/styles/theme.css'
import '@/styles/page.css'
import '@/styles/controls.css'
import '@/styles/transcript.css'

const i18n = await createI18n(navigator.languages)
document.documentElement.lang = i18n.language
document.documentElement.dir = i18n.dir()

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <I18nContext value={i18n}>
      <App />
    </I18nContext>
  </StrictMode>
)
