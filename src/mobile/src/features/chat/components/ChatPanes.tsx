import type { ChatSide } from '@hearleaf/contracts'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from '@/components/Layout'
import { Tabs } from '@/components/Tabs'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import { useTheme } from '@/theme/theme'
import type { ChatView } from '../hooks/useLiveChat'
import { ChatPane } from './ChatPane'

/** The owner's half is the one under their thumb. */
const SIDES: ChatSide[] = ['b', 'a']

/** In large text, and while the keyboard is up, there is room for only one half. */
export function ChatPanes({ view }: { view: ChatView }): ReactNode {
  const { t } = useTranslation()
  const isTyping = useKeyboardOpen()
  const { isCramped } = useTheme()
  const [active, setActive] = useState<ChatSide>('a')

  function handOver(side: ChatSide): void {
    void view.talk.finish()
    setActive(side)
  }

  if (isCramped) {
    const tabs = SIDES.map((value) => ({ value, label: t(`chat.side.${value}`) }))
    return (
      <>
        <Tabs tabs={tabs} value={active} onChange={handOver} />
        <ChatPane key={active} view={view} side={active} />
      </>
    )
  }
  return (isTyping ? [active] : SIDES).map((side) => (
    <Fragment key={side}>
      <Divider />
      <ChatPane isTitled view={view} side={side} onType={() => setActive(side)} />
    </Fragment>
  ))
}
