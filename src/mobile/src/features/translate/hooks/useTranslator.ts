import type { TranslationItem, TranslationRequest } from '@hearleaf/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useDefaultPair } from '@/features/talk/hooks/useDefaultPair'
import { useWords } from '@/features/talk/hooks/useWords'

export type Translator = {
  draft: TranslationRequest
  inputError?: string
  /** The translation of the draft as it stands, where the history holds one. */
  result?: TranslationItem
  canTranslate: boolean
  isBusy: boolean
  /** Why the draft as it stands was not translated. */
  failure: unknown
  change(changes: Partial<TranslationRequest>): void
  translate(): void
}

const isSameRequest = (a: TranslationRequest, b: TranslationRequest): boolean =>
  a.input === b.input && a.sourceLang === b.sourceLang && a.targetLang === b.targetLang

export function useTranslator(): Translator {
  const { translations } = useAccount()
  const history = useStore(translations.history)
  const defaultPair = useDefaultPair()
  const { sourceLang, targetLang } = history[0] ?? defaultPair
  const draft = { input: '', sourceLang, targetLang, ...useStore(translations.draft) }
  const { words = '', error: inputError } = useWords(draft.input)
  const request = { ...draft, input: words }

  useQuery({ queryKey: ['translations'], queryFn: () => translations.refresh().then(() => null) })
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (sent: TranslationRequest) => translations.translate(sent),
  })
  const isCurrent = variables !== undefined && isSameRequest(variables, request)

  return {
    draft,
    inputError,
    result: history.find((item) => isSameRequest(item, request)),
    canTranslate: words !== '',
    isBusy: isCurrent && isPending,
    failure: isCurrent ? error : null,
    change: (changes) => translations.draft.setState({ ...draft, ...changes }),
    translate() {
      Keyboard.dismiss()
      mutate(request)
    },
  }
}
