import { type ChatSide, ownNameOf } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Chip } from '@/components/Chip'
import { Inline, Stack } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Text } from '@/components/Text'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePickLanguage } from '@/features/languages/hooks/usePickLanguage'
import { Bubble } from '@/features/talk/components/Bubble'
import { BubbleList } from '@/features/talk/components/BubbleList'
import { Composer } from '@/features/talk/components/Composer'
import { TalkButton } from '@/features/talk/components/TalkButton'
import { UnsentBubble } from '@/features/talk/components/UnsentBubble'
import { SPACE } from '@/theme/metrics'
import { type ChatView, lineOfTurn } from '../hooks/useLiveChat'

type Props = { view: ChatView; side: ChatSide; isTitled?: boolean; onType?(): void }

/** One person's half of the screen: the whole conversation in their language, and their say in it. */
export function ChatPane({ view, side, isTitled, onType }: Props): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const pickLanguage = usePickLanguage()
  const { chat } = useAccount()
  const { languages, speaker, talk } = view
  const turns = useStore(chat.store, (state) => state.turns)
  const unsent = useStore(chat.queue.store)
  const draft = useStore(chat.drafts, (drafts) => drafts[side])
  const isTalking = useStore(talk.store, ({ owner }) => owner !== null)
  const isHeard = useStore(talk.store, ({ owner, isListening }) => owner === side && isListening)
  const setup = { side, lang: languages[side], targetLang: languages[side === 'a' ? 'b' : 'a'] }
  const language = ownNameOf(setup.lang)
  const title = t(`chat.language.${side}`)

  async function changeLanguage(): Promise<void> {
    const { lang: value, targetLang: other } = setup
    const picked = await pickLanguage({ title, value, heard: true, from: other, to: other })
    if (picked) chat.store.setState({ languages: { ...languages, [side]: picked } })
  }

  return (
    <Stack fill gap="none" role="group" aria-label={t(`chat.side.${side}`)} style={styles.pane}>
      <Inline gutter justify="space-between">
        <Text variant="caption" weight="medium" tone="muted">
          {isTitled && t(`chat.side.${side}`)}
        </Text>
        <Chip
          opens
          label={language}
          accessibilityHint={title}
          onPress={() => void changeLanguage()}
          style={styles.language}
        />
      </Inline>
      <BubbleList
        lines={turns}
        unsent={unsent}
        empty={
          <Stack fill justify="center">
            <Text variant="caption" tone="muted" centered>
              {t(`chat.empty.${side}`)}
            </Text>
          </Stack>
        }
        renderLine={(turn) => (
          <Bubble
            isBilingual
            line={lineOfTurn(turn)}
            isOwn={turn.side === 'a'}
            isOutgoing={turn.side === side}
            speaker={speaker}
            onRetry={() => chat.put(turn)}
          />
        )}
        renderUnsent={(line) => (
          <UnsentBubble unsent={line} queue={chat.queue} isOutgoing={line.side === side} />
        )}
      />
      <Stack gutter>
        <Composer
          label={t('talk.typeIn', { language })}
          lang={setup.lang}
          value={draft}
          isListening={isHeard}
          readOnly={isTalking}
          onFocus={onType}
          onChangeText={(text) => chat.drafts.setState({ [side]: text })}
          onSend={(words) => chat.sendTyped(setup, words)}
          talkButton={
            <TalkButton
              compact
              id={side}
              talk={talk}
              label={t('chat.talkIn', { language })}
              onTake={(take) => void chat.sendSpoken(setup, take).catch(toast.error)}
            />
          }
        />
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  pane: { paddingBottom: SPACE.md },
  language: { flexShrink: 1 },
})
