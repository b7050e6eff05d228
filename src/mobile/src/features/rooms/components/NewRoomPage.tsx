import { LIMITS, type NewRoom, newRoomSchema, type RoomKind } from '@hearleaf/contracts'
import Radio from 'lucide-react-native/icons/radio'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceList } from '@/components/ChoiceList'
import { Field } from '@/components/Field'
import { Screen } from '@/components/Screen'
import { SubmitButton } from '@/components/SubmitButton'
import { Text } from '@/components/Text'
import { useForm } from '@/components/useForm'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { LanguageField } from '@/features/languages/components/LanguageField'

const KINDS = [
  { value: 'broadcast', icon: Radio, limit: LIMITS.broadcastListeners },
  { value: 'party', icon: Users, limit: LIMITS.partySpeakers },
] as const

type Props = { kind: RoomKind; onCreate(request: NewRoom): Promise<void> }

export function NewRoomPage({ kind, onCreate }: Props): ReactNode {
  const { t } = useTranslation()
  const account = useAccount()
  const [{ nativeLang }] = usePreferences()
  const [id] = useState(() => account.newId())
  const form = useForm({
    schema: newRoomSchema,
    initialValues: { id, kind, sourceLang: nativeLang, name: '' },
    onSubmit: onCreate,
  })
  return (
    <Screen
      title={t('rooms.host.title')}
      footer={<SubmitButton form={form} label={t('rooms.host.create')} />}
    >
      <ChoiceList<RoomKind>
        label={t('rooms.host.kind')}
        choices={KINDS.map(({ value, icon, limit }) => ({
          value,
          icon,
          label: t(`home.modes.${value}`),
          detail: t(`rooms.host.${value}`, { limit }),
        }))}
        value={form.values.kind}
        onChoose={(chosen) => form.set('kind', chosen)}
      />
      <Field label={t('rooms.host.name')} {...form.field('name')} />
      <LanguageField
        heard
        label={t('rooms.host.language')}
        value={form.values.sourceLang}
        onChange={(lang) => form.set('sourceLang', lang)}
      />
      <Text variant="caption" tone="muted">
        {t('rooms.host.cost')}
      </Text>
    </Screen>
  )
}
