import { ownNameOf } from '@hearleaf/contracts'
import { AudioLines, Info, TriangleAlert } from 'lucide-react'
import { type ReactNode, useEffect, useState } from 'react'
import { Banner } from '@/components/Banner'
import { Page } from '@/components/Page'
import { DisplayControls } from '@/features/display/DisplayControls'
import { CopyButton } from '@/features/transcript/CopyButton'
import { Transcript } from '@/features/transcript/Transcript'
import { ReadAloudButton } from '@/features/voice/ReadAloudButton'
import { useReadAloud } from '@/features/voice/useReadAloud'
import { useI18n } from '@/i18n/useI18n'
import { emptyReasonOf, hintOf, statusOf } from './describe-session'
import { RefusalPage } from './RefusalPage'
import { StatusChip } from './StatusChip'
import { NEW_SESSION, watchShare } from './watch-share'

export function SessionPage({ token }: { token: string }): ReactNode {
  const { t } = useI18n()
  const [session, setSession] = useState(NEW_SESSION)
  useEffect(() => watchShare(token, setSession), [token])

  const { link, transcript } = session
  const status = statusOf(session)
  const reading = useReadAloud(transcript, status === 'ended')
  if (link === 'notFound' || link === 'full') return <RefusalPage cause={link} />

  const { note, segments, drafts } = transcript
  const hasText = note !== null && segments.length + drafts.length > 0
  const title = note?.title || t(note ? 'transcript.untitled' : 'transcript.name')
  const hint = hintOf(session)
  return (
    <Page
      heading={
        <h1 title={title}>
          <bdi>{title}</bdi>
        </h1>
      }
      status={<StatusChip status={status} />}
      tools={
        <>
          <DisplayControls withTextSize />
          <ReadAloudButton reading={reading} disabled={!hasText && !reading.isOn} />
          <CopyButton transcript={transcript} disabled={!hasText} />
        </>
      }
    >
      <title>{t('transcript.pageTitle', { title })}</title>
      {note?.docType === 'medical' && (
        <Banner icon={TriangleAlert} tint="waiting">
          <strong>{t('medical.draft')}</strong>
          <p>{t('medical.noRecord')}</p>
        </Banner>
      )}
      {hasText ? (
        <Transcript note={note} segments={segments} drafts={drafts} />
      ) : (
        <div className="centered">
          <AudioLines className="emblem" size={72} />
          {transcript.status && <p>{t(`transcript.empty.${emptyReasonOf(session)}`)}</p>}
        </div>
      )}
      <div aria-live="polite">
        {reading.voiceless && (
          <Banner icon={Info} tint="neutral">
            {t('voice.none', { language: ownNameOf(reading.voiceless) })}
          </Banner>
        )}
        {hint && (
          <Banner icon={Info} tint={status === 'ended' ? 'neutral' : 'waiting'}>
            {t(`hint.${hint}`)}
          </Banner>
        )}
      </div>
    </Page>
  )
}
