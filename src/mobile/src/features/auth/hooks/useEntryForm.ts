import { type ProviderGrant, signInSchema, signUpSchema } from '@hearleaf/contracts'
import * as z from 'zod'
import { type Form, useForm } from '@/components/useForm'
import { useCore } from '@/core/context'
import { usePreferences } from './usePreferences'
import { useSession } from './useSession'

const entrySchema = z.discriminatedUnion('mode', [
  signInSchema.extend({ mode: z.literal('signIn') }),
  signUpSchema.omit({ nativeLang: true, uiLang: true }).extend({ mode: z.literal('signUp') }),
])

type Values = { mode: 'signIn' | 'signUp'; email: string; username: string; password: string }

export type EntryForm = Form<Values>

/** One form for signing in and up, so that what was typed survives a change of mind. */
export function useEntryForm(): EntryForm {
  const { session } = useCore()
  const state = useSession()
  const [{ nativeLang, uiLang }] = usePreferences()
  const email = state.kind === 'expired' ? state.user.email : ''
  const initialValues: Values = { mode: 'signIn', email, username: '', password: '' }
  return useForm({
    schema: entrySchema,
    initialValues,
    fieldOfError: {
      email_taken: 'email',
      username_taken: 'username',
      wrong_credentials: 'password',
    },
    onSubmit: (entry) =>
      entry.mode === 'signIn'
        ? session.signIn(signInSchema.parse(entry))
        : session.signUp(signUpSchema.parse({ ...entry, nativeLang, uiLang })),
  })
}

export function useProviderEntry(): (grant: ProviderGrant) => Promise<void> {
  const { session } = useCore()
  const [{ nativeLang, uiLang }] = usePreferences()
  return (grant) => session.signInWithProvider({ ...grant, nativeLang, uiLang })
}
