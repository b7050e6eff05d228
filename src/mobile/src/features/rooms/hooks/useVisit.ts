import type { Admission } from '@hearleaf/contracts'
import { useEffect, useEffectEvent, useState } from 'react'
import { useToast } from '@/components/overlays/useToast'
import { useCore } from '@/core/context'
import { systemClock } from '@/services/clock'
import { RoomVisit } from '../store/room-visit'

/** Follows a room for as long as the screen is there. */
export function useVisit(admission: Admission): RoomVisit {
  const core = useCore()
  const onError = useEffectEvent(useToast().error)
  const [visit] = useState(() => new RoomVisit(core, systemClock, admission))
  useEffect(() => visit.connect((error) => onError(error)), [visit])
  return visit
}
