import {
  type Admission,
  admissionSchema,
  idSchema,
  type JoinRoom,
  joinRoomSchema,
} from '@hearleaf/contracts'
import { type Form, useForm } from '@/components/useForm'
import { useCore } from '@/core/context'
import { StoredValue } from '@/core/stored-value'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useSession } from '@/features/auth/hooks/useSession'
import { newId } from '@/services/new-id'
import type { Services } from '@/services/types'

/** It is kept, so that a guest whose app was closed comes back to the same seat. */
async function guestIdOf({ settings, system }: Services): Promise<string> {
  const kept = new StoredValue(settings, 'guest-id', idSchema)
  const guestId = (await kept.read()) ?? newId(system)
  await kept.write(guestId)
  return guestId
}

export function useJoinForm(
  onAdmitted: (admission: Admission) => void
): Form<Omit<JoinRoom, 'guestId'>> {
  const core = useCore()
  const session = useSession()
  const [{ nativeLang }] = usePreferences()
  const user = session.kind === 'signedIn' ? session.user : undefined
  return useForm({
    schema: joinRoomSchema,
    initialValues: { code: '', listenLang: nativeLang, displayName: user?.username ?? '' },
    fieldOfError: { room_not_found: 'code' },
    async onSubmit(request) {
      const api = user ? core.session.apiFor(user.id) : core.publicApi
      const guestId = user ? undefined : await guestIdOf(core.services)
      onAdmitted(await api.post('/rooms/join', { ...request, guestId }, admissionSchema))
    },
  })
}
