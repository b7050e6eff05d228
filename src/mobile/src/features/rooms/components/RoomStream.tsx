import AudioLines from 'lucide-react-native/icons/audio-lines'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { Bubble } from '@/features/talk/components/Bubble'
import { BubbleList } from '@/features/talk/components/BubbleList'
import { UnsentBubble } from '@/features/talk/components/UnsentBubble'
import { useFormat } from '@/i18n/useFormat'
import type { LiveRoom } from '../hooks/useLiveRoom'

export function RoomStream({ live }: { live: LiveRoom }): ReactNode {
  const format = useFormat()
  const { visit, utterances, speaker } = live
  const unsent = useStore(visit.queue.store)
  if (!utterances) return <LoadingState />
  return (
    <BubbleList
      lines={utterances}
      unsent={unsent}
      empty={<Silence live={live} />}
      renderLine={(line) => (
        <Bubble
          line={line}
          isOwn={line.isMine}
          caption={format.facts(!line.isMine && line.speakerName, format.time(line.at))}
          speaker={speaker}
          onRetry={() => visit.retranslate(line)}
        />
      )}
      renderUnsent={(line) => <UnsentBubble unsent={line} queue={visit.queue} />}
    />
  )
}

function Silence({ live: { room, isOver, mayTalk } }: { live: LiveRoom }): ReactNode {
  const { t } = useTranslation()
  if (isOver) return <EmptyState icon={AudioLines} title={t('rooms.empty.over')} />
  return (
    <EmptyState
      icon={AudioLines}
      title={t(room.state === 'open' ? 'rooms.empty.waiting' : 'rooms.empty.title')}
      message={t(mayTalk ? 'rooms.empty.speaker' : 'rooms.empty.listener')}
    />
  )
}
