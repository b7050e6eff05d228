import {
  directionOf,
  type Draft,
  type NoteProgress,
  ownNameOf,
  type Segment,
} from '@hearleaf/contracts'
import { ArrowDown } from 'lucide-react'
import { memo, type ReactNode } from 'react'
import { useI18n } from '@/i18n/useI18n'
import { type Columns, targetLangOf } from './columns'
import { Line } from './Line'
import { useFollowLatest } from './useFollowLatest'

type Props = { note: NoteProgress; segments: readonly Segment[]; drafts: readonly Draft[] }

const Lines = memo(function Lines({
  lines,
  ...columns
}: Columns & { lines: readonly (Segment | Draft)[] }) {
  return lines.map((line) => (
    <Line key={line.final ? line.index : line.startMs} line={line} {...columns} />
  ))
})

export function Transcript({ note, segments, drafts }: Props): ReactNode {
  const { t } = useI18n()
  const { scroller, isFollowing, jumpToLatest } = useFollowLatest()
  const { sourceLang, translationQuality } = note
  const targetLang = targetLangOf(note)

  return (
    <div className={targetLang ? 'transcript two-columns' : 'transcript'}>
      <div
        ref={scroller}
        role="region"
        aria-label={t('transcript.name')}
        tabIndex={0}
        className="scroller"
      >
        <div role="table">
          <div role="row" className="line headings">
            <div role="columnheader" className="time">
              <span className="unseen">{t('transcript.time')}</span>
            </div>
            <div role="columnheader" lang={sourceLang} dir={directionOf(sourceLang)}>
              {ownNameOf(sourceLang)}
            </div>
            {targetLang && (
              <div role="columnheader" className="target" dir={directionOf(targetLang)}>
                <span lang={targetLang}>{ownNameOf(targetLang)}</span>
                {translationQuality === 'basic' && (
                  <span className="badge waiting">{t('transcript.basicTranslation')}</span>
                )}
              </div>
            )}
          </div>
          <div role="rowgroup" aria-live="polite" aria-relevant="additions">
            <Lines lines={segments} sourceLang={sourceLang} targetLang={targetLang} />
          </div>
          <Lines lines={drafts} sourceLang={sourceLang} targetLang={targetLang} />
        </div>
      </div>
      {!isFollowing && (
        <button className="button primary jump" onClick={jumpToLatest}>
          <ArrowDown size={20} />
          {t('transcript.jumpToLatest')}
        </button>
      )}
    </div>
  )
}
