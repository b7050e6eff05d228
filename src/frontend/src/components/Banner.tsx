import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'

type Props = { icon: LucideIcon; tint: 'waiting' | 'neutral'; children: ReactNode }

export function Banner({ icon: Icon, tint, children }: Props): ReactNode {
  return (
    <div className={`banner ${tint}`}>
      <Icon size={20} />
      <div>{children}</div>
    </div>
  )
}
