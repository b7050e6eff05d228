import { myVoiceSchema } from '@hearleaf/contracts'
import { useQuery } from '@tanstack/react-query'
import { useApi } from '@/features/auth/hooks/useSession'
import { useCapabilities } from '@/features/languages/api/capabilities'

export const MY_VOICE_KEY = ['my-voice']

type MyVoiceStatus = {
  /** Whether the server has an engine for it. */
  isAvailable: boolean
  /** Null without a recording, and undefined until the server has said. */
  recordedAt: string | null | undefined
  error: unknown
  retry(): void
}

export function useMyVoice(): MyVoiceStatus {
  const api = useApi()
  const languages = useCapabilities()?.voices.myvoice ?? []
  const { data, error, refetch } = useQuery({
    queryKey: MY_VOICE_KEY,
    queryFn: () => api.get('/me/voice', myVoiceSchema),
  })
  return {
    isAvailable: languages.length > 0,
    recordedAt: data?.recordedAt,
    error,
    retry: () => void refetch(),
  }
}
