import { roomSchema } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useApi } from '@/features/auth/hooks/useSession'
import type { Talk } from '@/features/talk/store/talk'
import { SPACE } from '@/theme/metrics'
import type { RoomVisit } from '../store/room-visit'

type Props = { visit: RoomVisit; talk?: Talk; inHeader?: boolean }

export function EndRoomButton({ visit, talk, inHeader }: Props): ReactNode {
  const { t } = useTranslation()
  const api = useApi()
  const dialogs = useDialogs()
  const toast = useToast()
  const { mutate, isPending } = useMutation({
    // The host's last words go first.
    mutationFn: () =>
      visit.queue.inTurn(() =>
        api.post(`/rooms/${visit.admission.room.id}/end`, undefined, roomSchema)
      ),
    onSuccess: (room) => visit.store.setState({ room }),
    onError: toast.error,
  })

  async function ask(): Promise<void> {
    await talk?.finish()
    const isConfirmed = await dialogs.confirm({
      title: t('rooms.end.title'),
      message: t('rooms.end.message'),
      confirmLabel: t('rooms.end.confirm'),
      destructive: true,
    })
    if (isConfirmed) mutate()
  }

  return (
    <Button
      kind="softDanger"
      grow={!inHeader}
      style={inHeader && { marginEnd: SPACE.md }}
      label={t('rooms.end.action')}
      busy={isPending}
      onPress={() => void ask()}
    />
  )
}
