import { type DocumentBody, typedText } from '@hearleaf/contracts'
import User from 'lucide-react-native/icons/user'
import UserPlus from 'lucide-react-native/icons/user-plus'
import UserX from 'lucide-react-native/icons/user-x'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useMenu } from '@/components/overlays/useMenu'
import { useToast } from '@/components/overlays/useToast'
import type { Account } from '@/features/account/account'
import { useAccount } from '@/features/account/hooks/useAccount'
import { readDocument } from '@/features/documents/store/held-document'
import type { OutlineLine } from '@/features/documents/utils/outline'
import { useReading } from '@/features/reading/hooks/useReading'

const RECENT_MEETINGS = 5
const nameSchema = typedText(100).min(1)

const ownersIn = (body?: DocumentBody | null): string[] =>
  body?.kind === 'meeting' ? body.actions.flatMap(({ owner }) => owner ?? []) : []

async function recentOwners({ notes, database }: Account): Promise<string[]> {
  const meetings = notes.store
    .getState()
    .filter(({ docType }) => docType === 'meeting')
    .slice(0, RECENT_MEETINGS)
  const held = await database.read((sql) =>
    Promise.all(meetings.map(({ id }) => readDocument(sql, id)))
  )
  return held.flatMap(({ document }) => ownersIn(document?.body))
}

/** Offers the names used in these minutes, then those of recent meetings, or takes a new one. */
export function useOwnerMenu({ id, owner }: OutlineLine): () => void {
  const { t } = useTranslation()
  const account = useAccount()
  const dialogs = useDialogs()
  const showMenu = useMenu()
  const toast = useToast()
  const { note, document, source } = useReading()
  const title = t('meeting.owner.title')

  const assign = (name: string | null): Promise<void> =>
    account.documents.edit(note, document, [{ kind: 'change', id, fields: { owner: name } }])

  const askForName = (): Promise<unknown> =>
    dialogs.prompt({
      title,
      field: { label: t('meeting.owner.name'), autoCapitalize: 'words' },
      schema: nameSchema,
      onSubmit: assign,
    })

  async function open(): Promise<unknown> {
    const names = new Set([...ownersIn(source.body), ...(await recentOwners(account))])
    if (names.size === 0) return askForName()
    showMenu(title, [
      ...[...names].map(
        (name) => name !== owner && { label: name, icon: User, run: () => assign(name) }
      ),
      { label: t('meeting.owner.other'), icon: UserPlus, run: askForName },
      Boolean(owner) && { label: t('meeting.owner.none'), icon: UserX, run: () => assign(null) },
    ])
  }

  return () => void open().catch(toast.error)
}
