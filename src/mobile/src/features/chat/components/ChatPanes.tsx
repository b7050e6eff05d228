import type { ChatSide } from '@hearleaf/contracts'
import { Fragment, type ReactNode, useState } from 'react'
import { Divider } from '@/components/Layout'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import type { ChatView } from '../hooks/useLiveChat'
import { ChatPane } from './ChatPane'

/** The owner's half is the one under their thumb. */
const TOP_TO_BOTTOM: ChatSide[] = ['b', 'a']

/** While the keyboard is up, there is room only for the half that is being typed in. */
export function ChatPanes({ view }: { view: ChatView }): ReactNode {
  const [typist, setTypist] = useState<ChatSide>('a')
  const sides = useKeyboardOpen() ? [typist] : TOP_TO_BOTTOM
  return sides.map((side) => (
    <Fragment key={side}>
      <Divider />
      <ChatPane view={view} side={side} onType={() => setTypist(side)} />
    </Fragment>
  ))
}
