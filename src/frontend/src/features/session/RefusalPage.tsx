import { LIMITS } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { Page } from '@/components/Page'
import { DisplayControls } from '@/features/display/DisplayControls'
import { useI18n } from '@/i18n/useI18n'

export function RefusalPage({ cause }: { cause: 'notFound' | 'full' }): ReactNode {
  const { t } = useI18n()
  return (
    <Page tools={<DisplayControls />}>
      <div className="centered">
        <h1>{t(`refusal.${cause}.heading`)}</h1>
        <p>{t(`refusal.${cause}.text`, { limit: LIMITS.shareViewers })}</p>
        {cause === 'full' ? (
          <button className="button primary" onClick={() => location.reload()}>
            {t('refusal.retry')}
          </button>
        ) : (
          <a className="button primary" href="/">
            {t('refusal.enterCode')}
          </a>
        )}
      </div>
    </Page>
  )
}
