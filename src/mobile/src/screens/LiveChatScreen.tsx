import Eraser from 'lucide-react-native/icons/eraser'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Stack } from '@/components/Layout'
import { Screen } from '@/components/Screen'
import { Switch } from '@/components/Switch'
import { ChatPanes } from '@/features/chat/components/ChatPanes'
import { useLiveChat } from '@/features/chat/hooks/useLiveChat'
import { NoTranslationsBanner } from '@/features/talk/components/NoTranslationsBanner'

export function LiveChatScreen(): ReactNode {
  const { t } = useTranslation()
  const view = useLiveChat()
  return (
    <Screen
      title={t('home.modes.liveChat')}
      scroll={false}
      actions={
        <IconButton
          icon={Eraser}
          label={t('chat.clear.action')}
          disabled={!view.canClear}
          onPress={view.clear}
        />
      }
    >
      <Stack gutter gap="xs">
        <NoTranslationsBanner />
        <Switch
          label={t('chat.speakReplies')}
          divided={false}
          value={view.speaksReplies}
          onChange={view.setSpeaksReplies}
        />
      </Stack>
      <ChatPanes view={view} />
    </Screen>
  )
}
