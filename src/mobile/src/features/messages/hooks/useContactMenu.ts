import type { Contact } from '@hearleaf/contracts'
import Ban from 'lucide-react-native/icons/ban'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useMenu } from '@/components/overlays/useMenu'
import { useAccount } from '@/features/account/hooks/useAccount'

/** Offers to remove or block someone, and asks before either. */
export function useContactMenu(onGone?: () => void): (contact: Contact) => void {
  const { t } = useTranslation()
  const showMenu = useMenu()
  const dialogs = useDialogs()
  const { contacts } = useAccount()

  async function part({ friendId, username }: Contact, way: 'remove' | 'block'): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t(`messages.${way}.title`, { name: username }),
      message: t(`messages.${way}.message`),
      confirmLabel: t(`messages.${way}.action`),
      destructive: true,
    })
    if (!isConfirmed) return
    await (way === 'block' ? contacts.answer(friendId, way) : contacts.remove(friendId))
    onGone?.()
  }

  return (contact) =>
    showMenu(contact.username, [
      contact.status === 'accepted' && {
        label: t('messages.remove.action'),
        icon: UserMinus,
        run: () => part(contact, 'remove'),
      },
      {
        label: t('messages.block.action'),
        icon: Ban,
        destructive: true,
        run: () => part(contact, 'block'),
      },
    ])
}
