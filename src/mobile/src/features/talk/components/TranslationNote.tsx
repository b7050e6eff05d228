import { isUntried, isWorthRetrying, qualityFor } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { useToast } from '@/components/overlays/useToast'
import { Text } from '@/components/Text'
import { useCapabilities } from '@/features/languages/api/capabilities'
import { useFormat } from '@/i18n/useFormat'
import type { Line } from '../utils/line'

type Props = { line: Line; onRetry(): Promise<unknown> }

export const needsNote = (line: Line): boolean =>
  line.lang !== line.targetLang && (line.quality !== 'full' || line.problem !== null)

/** Says that a translation is awaited, basic or missing, and offers another try where that helps. */
export function TranslationNote({ line, onRetry }: Props): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const offered = qualityFor(useCapabilities()?.translation ?? [], line.lang, line.targetLang)
  const { mutate, isPending } = useMutation({ mutationFn: onRetry, onError: toast.error })
  const { quality, problem } = line

  if (isPending || isUntried(line)) {
    return (
      <Text variant="caption" tone="muted">
        {t('notes.untranslated.pending')}
      </Text>
    )
  }
  const hasFailed = problem === 'translation_failed'
  const remark = format.facts(
    quality === 'basic' && t('languages.remarks.basic'),
    problem && !hasFailed && t(`talk.problem.${problem}`)
  )
  return (
    <>
      {remark ? (
        <Text variant="caption" tone={problem ? 'waiting' : 'muted'}>
          {remark}
        </Text>
      ) : null}
      {isWorthRetrying(line, offered) && (
        <Chip
          icon={RotateCw}
          tone={hasFailed ? 'dangerInk' : 'accent'}
          label={t(hasFailed ? 'errors.translation_failed' : 'talk.translateAgain')}
          onPress={() => mutate()}
        />
      )}
    </>
  )
}
