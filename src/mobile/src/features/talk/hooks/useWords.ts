import { wordsSchema } from '@hearleaf/contracts'
import { useTranslation } from 'react-i18next'
import { issueMessage } from '@/i18n/messages'

/** What was typed, as the server would take it. An empty box has no words, and is no error. */
export function useWords(typed: string): { words?: string; error?: string } {
  const { t } = useTranslation()
  const { data: words, error } = wordsSchema.safeParse(typed)
  const issue = error?.issues.find(({ code }) => code !== 'too_small')
  return { words, error: issue && issueMessage(t, issue) }
}
