import { type ReactNode, useMemo } from 'react'
import { LiveList } from '@/components/LiveList'
import { Scroll } from '@/components/Scroll'
import type { Unsent } from '../store/send-queue'

type Props<Sent> = {
  lines: readonly Sent[]
  unsent: readonly Unsent[]
  empty: ReactNode
  renderLine(line: Sent): ReactNode
  renderUnsent(unsent: Unsent): ReactNode
}

type SentLine = { id: string; targetLang: string }

const isSent = <Sent extends SentLine>(row: Sent | Unsent): row is Sent => 'targetLang' in row

/** A conversation, with what is still on its way at the end. */
export function BubbleList<Sent extends SentLine>({
  lines,
  unsent,
  empty,
  renderLine,
  renderUnsent,
}: Props<Sent>): ReactNode {
  const rows = useMemo(() => {
    // A line can come back over the socket before its request is answered.
    const waiting = unsent.filter(({ id }) => !lines.some((line) => line.id === id))
    return [...lines, ...waiting]
  }, [lines, unsent])

  if (rows.length === 0) return <Scroll>{empty}</Scroll>
  return (
    <LiveList
      data={rows}
      estimatedItemSize={90}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (isSent(item) ? renderLine(item) : renderUnsent(item))}
    />
  )
}
