import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '@/components/Field'
import { Screen } from '@/components/Screen'
import { SubmitButton } from '@/components/SubmitButton'
import { LanguageField } from '@/features/languages/components/LanguageField'
import { useJoinForm } from '@/features/rooms/hooks/useJoinForm'
import type { ScreenProps } from '@/navigation/stack'

export function JoinRoomScreen({ navigation }: ScreenProps<'JoinRoom'>): ReactNode {
  const { t } = useTranslation()
  const form = useJoinForm((admission) => navigation.replace('RoomLive', { admission }))
  return (
    <Screen
      title={t('rooms.join.title')}
      footer={<SubmitButton form={form} label={t('rooms.join.action')} />}
    >
      <Field
        label={t('rooms.join.code')}
        hint={t('rooms.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('code')}
      />
      <LanguageField
        heard
        read
        label={t('rooms.join.language')}
        hint={t('rooms.join.languageHint')}
        value={form.values.listenLang}
        onChange={(lang) => form.set('listenLang', lang)}
      />
      <Field
        label={t('rooms.join.name')}
        hint={t('rooms.join.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('displayName')}
      />
    </Screen>
  )
}
