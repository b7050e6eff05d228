import { Circle, CloudOff, Ellipsis, type LucideIcon, Pause, Square, WifiOff } from 'lucide-react'
import type { ReactNode } from 'react'
import { useI18n } from '@/i18n/useI18n'
import type { Status } from './describe-session'

const LOOKS: Record<Status, { Icon: LucideIcon; tint: string; isSolid?: boolean }> = {
  connecting: { Icon: Ellipsis, tint: 'neutral' },
  reconnecting: { Icon: WifiOff, tint: 'waiting' },
  live: { Icon: Circle, tint: 'recording', isSolid: true },
  paused: { Icon: Pause, tint: 'waiting', isSolid: true },
  offline: { Icon: CloudOff, tint: 'waiting' },
  ended: { Icon: Square, tint: 'neutral', isSolid: true },
}

export function StatusChip({ status }: { status: Status }): ReactNode {
  const { t } = useI18n()
  const { Icon, tint, isSolid } = LOOKS[status]
  return (
    <div role="status" className={`chip ${tint}`}>
      {isSolid ? <Icon size={14} fill="currentColor" /> : <Icon size={18} />}
      {t(`status.${status}`)}
    </div>
  )
}
