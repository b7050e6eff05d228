import type { Admission } from '@hearleaf/contracts'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useScreenOn } from '@/components/useScreenOn'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useTalk } from '@/features/talk/hooks/useTalk'
import type { Talk } from '@/features/talk/store/talk'
import { arrivalOf } from '@/features/talk/utils/line'
import { useAutoRead } from '@/features/voice/hooks/useAutoRead'
import { useSpeaker } from '@/features/voice/hooks/useSpeaker'
import type { Speaker } from '@/features/voice/store/speaker'
import type { RoomVisit, VisitState } from '../store/room-visit'
import { useVisit } from './useVisit'

export type LiveRoom = VisitState & {
  visit: RoomVisit
  speaker: Speaker
  talk: Talk
  /** Whether the room has ended, for everyone or for this member. */
  isOver: boolean
  mayTalk: boolean
  autoRead: boolean
  setAutoRead(isOn: boolean): void
}

/** Asks before the screen is left. A member then gives up their seat, and a host keeps it. */
function useLeaveGuard(visit: RoomVisit, isRunning: boolean): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dialogs = useDialogs()
  const way = visit.admission.isHost ? 'stepOut' : 'leave'
  usePreventRemove(isRunning, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t(`rooms.${way}.title`),
      message: t(`rooms.${way}.message`),
      confirmLabel: t(`rooms.${way}.confirm`),
    })
    if (!isConfirmed) return
    if (way === 'leave') visit.leave()
    navigation.dispatch(data.action)
  })
}

export function useLiveRoom(admission: Admission): LiveRoom {
  const visit = useVisit(admission)
  const state = useStore(visit.store)
  const { room, utterances, link } = state
  const speaker = useSpeaker('chosen')
  const talk = useTalk('stream')
  const [preferences] = usePreferences()
  const [autoRead, setAutoRead] = useState(preferences.autoRead)
  const isOver = room.state === 'ended' || link === 'unseated'
  const mayTalk = !isOver && room.state === 'live' && (room.kind === 'party' || admission.isHost)

  const arrivals = useMemo(
    () => utterances?.filter(({ isMine }) => !isMine).map((line) => arrivalOf(line)),
    [utterances]
  )
  useAutoRead(arrivals, { speaker, talk, isOn: autoRead })
  useLeaveGuard(visit, !isOver)
  useScreenOn(!isOver)
  useEffect(() => {
    if (!mayTalk) void talk.finish()
  }, [mayTalk, talk])

  return { ...state, visit, speaker, talk, isOver, mayTalk, autoRead, setAutoRead }
}
