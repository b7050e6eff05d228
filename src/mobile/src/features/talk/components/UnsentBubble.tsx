import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { failedWith } from '@/api/api-error'
import { Chip } from '@/components/Chip'
import { Inline } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Text } from '@/components/Text'
import { useOnline } from '@/core/context'
import { errorMessage } from '@/i18n/messages'
import type { SendQueue, Unsent } from '../store/send-queue'
import { BubbleFrame } from './BubbleFrame'

type Props = { unsent: Unsent; queue: Pick<SendQueue, 'retry' | 'remove'>; isOutgoing?: boolean }

export function UnsentBubble({ unsent, queue, isOutgoing = true }: Props): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const isOnline = useOnline()
  const { id, text, lang, failure } = unsent
  const isWaiting = failure ? failedWith(failure, 'offline') : !isOnline
  return (
    <BubbleFrame isOutgoing={isOutgoing}>
      {text === null ? (
        <Text variant="transcript" tone="muted">
          {t('talk.speech')}
        </Text>
      ) : (
        <Text selectable variant="transcript" tone="strong" lang={lang}>
          {text}
        </Text>
      )}
      {failure && !isWaiting ? (
        <Text role="alert" variant="caption" tone="dangerInk">
          {errorMessage(t, failure)}
        </Text>
      ) : (
        <Text variant="caption" tone={isWaiting ? 'waiting' : 'muted'}>
          {t(isWaiting ? 'common.waitingForConnection' : 'talk.sending')}
        </Text>
      )}
      {failure ? (
        <Inline wrap>
          <Chip
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => void queue.retry(id).catch(toast.error)}
          />
          <Chip label={t('common.discard.confirm')} onPress={() => queue.remove(id)} />
        </Inline>
      ) : null}
    </BubbleFrame>
  )
}
