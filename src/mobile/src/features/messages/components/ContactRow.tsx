import { type Contact, ownNameOf } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import Clock from 'lucide-react-native/icons/clock'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import UserPlus from 'lucide-react-native/icons/user-plus'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { Divider, Inline } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Row } from '@/components/Row'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useFormat } from '@/i18n/useFormat'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { useContactMenu } from '../hooks/useContactMenu'
import { UnreadBadge } from './UnreadBadge'

const ICONS = { incoming: UserPlus, pending: Clock, blocked: Ban }

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const navigation = useNavigation()
  const format = useFormat()
  const { isCramped } = useTheme()
  const { friendId, username, status, lang, lastMessageAt, unread } = contact
  if (status !== 'accepted') return <StrangerRow contact={contact} status={status} />
  return (
    <Row
      bold
      opens={!isCramped}
      leading={!isCramped && <IconTile icon={UserRound} />}
      title={username}
      titleLines={2}
      detail={format.facts(
        lang && ownNameOf(lang),
        lastMessageAt && format.dayAndTime(lastMessageAt)
      )}
      trailing={<UnreadBadge count={unread} />}
      onPress={() => navigation.navigate('Conversation', { friendId })}
    />
  )
}

function StrangerRow({
  contact,
  status,
}: {
  contact: Contact
  status: keyof typeof ICONS
}): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isCramped } = useTheme()
  const toast = useToast()
  const showMenu = useContactMenu()
  const { contacts } = useAccount()
  const { friendId, username } = contact
  const accept = useMutation({
    mutationFn: () => contacts.answer(friendId, 'accept'),
    onError: toast.error,
  })
  const remove = useMutation({ mutationFn: () => contacts.remove(friendId), onError: toast.error })
  const isRequest = status === 'incoming'
  return (
    <>
      <Inline wrap gap="none" role="group" aria-label={username}>
        <Row
          bold
          divided={false}
          leading={!isCramped && <IconTile icon={ICONS[status]} />}
          title={username}
          titleLines={2}
          trailing={
            isRequest && (
              <IconButton
                icon={Ellipsis}
                label={t('common.more')}
                onPress={() => showMenu(contact)}
              />
            )
          }
          style={[styles.name, isRequest && styles.fullLine]}
        />
        <Inline wrap style={isRequest && [styles.fullLine, styles.answers]}>
          <Button
            grow
            kind={isRequest ? 'neutral' : 'plain'}
            label={t(`messages.undo.${status}`)}
            busy={remove.isPending}
            onPress={() => remove.mutate()}
          />
          {isRequest && (
            <Button
              grow
              kind="soft"
              label={t('messages.accept')}
              busy={accept.isPending}
              onPress={() => accept.mutate()}
            />
          )}
        </Inline>
      </Inline>
      <Divider />
    </>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * scale },
  fullLine: { flexBasis: '100%' },
  answers: { paddingBottom: SPACE.md },
}))
