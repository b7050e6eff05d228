import {
  type Admission,
  admissionSchema,
  hostedRoomsSchema,
  type NewRoom,
  type Room,
  roomSchema,
} from '@hearleaf/contracts'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useApi, useUser } from '@/features/auth/hooks/useSession'

const QUERY_KEY = ['hosted-room']

type HostedRoom = {
  /** The host's seat in the room that they have open. Null without one, and undefined until known. */
  admission: Admission | null | undefined
  error: unknown
  refresh(): void
  create(request: NewRoom): Promise<void>
}

export function useHostedRoom(): HostedRoom {
  const api = useApi()
  const queryClient = useQueryClient()
  const { username } = useUser()
  const takeSeat = ({ code, sourceLang }: Room): Promise<Admission> =>
    api.post(
      '/rooms/join',
      { code, displayName: username, listenLang: sourceLang },
      admissionSchema
    )

  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEY,
    gcTime: 0,
    queryFn: async () => {
      const [room] = (await api.get('/rooms', hostedRoomsSchema)).rooms
      return room ? takeSeat(room) : null
    },
  })
  return {
    admission: data,
    error,
    refresh: () => void refetch(),
    async create(request) {
      const admission = await takeSeat(await api.post('/rooms', request, roomSchema))
      await queryClient.cancelQueries({ queryKey: QUERY_KEY })
      queryClient.setQueryData(QUERY_KEY, admission)
    },
  }
}
