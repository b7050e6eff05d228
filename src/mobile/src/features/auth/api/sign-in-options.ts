import { type SignInOptions, signInOptionsSchema } from '@hearleaf/contracts'
import { useQuery } from '@tanstack/react-query'
import { useCore } from '@/core/context'

/** Undefined until the server has answered. */
export function useSignInOptions(): SignInOptions | undefined {
  const { publicApi } = useCore()
  return useQuery({
    queryKey: ['sign-in-options'],
    queryFn: () => publicApi.get('/auth/options', signInOptionsSchema),
  }).data
}
