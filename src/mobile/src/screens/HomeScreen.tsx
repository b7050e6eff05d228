import CircleDot from 'lucide-react-native/icons/circle-dot'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Inline } from '@/components/Layout'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { Dashboard } from '@/features/home/components/Dashboard'
import { NoteList } from '@/features/home/components/NoteList'
import { ImportButton } from '@/features/import/components/ImportButton'
import { useRecording } from '@/features/recording/hooks/useRecording'
import type { ScreenProps } from '@/navigation/stack'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation()
  const isRecording = useRecording('noteId') !== undefined
  return (
    <Screen
      scroll={false}
      masthead={<Logo />}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('home.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        <Inline>
          <Button
            grow
            kind="softDanger"
            icon={CircleDot}
            label={t(isRecording ? 'home.backToRecording' : 'home.newRecording')}
            onPress={() => navigation.navigate('Transcribe')}
          />
          <ImportButton />
        </Inline>
      }
    >
      <NoteList header={<Dashboard />} />
    </Screen>
  )
}
