import { type ReactNode, type SubmitEvent, useState } from 'react'
import { Page } from '@/components/Page'
import { DisplayControls } from '@/features/display/DisplayControls'
import { useI18n } from '@/i18n/useI18n'
import { lookUpCode, type LookupFailure } from './look-up-code'

export function JoinPage(): ReactNode {
  const { t } = useI18n()
  const [code, setCode] = useState('')
  const [failure, setFailure] = useState<LookupFailure | null>(null)
  const [isBusy, setBusy] = useState(false)

  async function submit(event: SubmitEvent): Promise<void> {
    event.preventDefault()
    setFailure(null)
    setBusy(true)
    const lookup = await lookUpCode(code)
    setBusy(false)
    if (lookup.kind === 'found') location.assign(`#${lookup.token}`)
    else setFailure(lookup.kind)
  }

  return (
    <Page tools={<DisplayControls />}>
      <form className="centered" onSubmit={submit}>
        <h1>{t('join.heading')}</h1>
        <p>{t('join.lead')}</p>
        <div className="field">
          <label htmlFor="code">{t('join.code')}</label>
          <input
            id="code"
            dir="ltr"
            value={code}
            onChange={(event) => setCode(event.target.value)}
            aria-invalid={failure !== null}
            aria-describedby="code-error"
            autoFocus
            autoComplete="off"
            autoCapitalize="characters"
            spellCheck={false}
          />
          <div id="code-error" role="alert">
            {failure && t(`join.errors.${failure}`)}
          </div>
        </div>
        <button className="button primary" disabled={isBusy}>
          {t(isBusy ? 'status.connecting' : 'join.open')}
        </button>
      </form>
    </Page>
  )
}
