import type { Lang } from '@hearleaf/contracts'
import { useReading } from '@/features/reading/hooks/useReading'
import { useWording } from '@/features/reading/hooks/useWording'

/** The draft banner of a medical note, in the interface's language and in the text's. Otherwise none. */
export function useMedicalNotices(): { text: string; lang: Lang }[] {
  const { isMedical, textWording } = useReading()
  const wordings = [useWording(), textWording]
  if (!isMedical) return []
  const notices = wordings.flatMap(({ t, lang }) => [
    { text: t('notes.medical.draft'), lang },
    { text: t('notes.medical.notARecord'), lang },
  ])
  return notices.filter(
    ({ text }, place) => notices.findIndex((other) => other.text === text) === place
  )
}
