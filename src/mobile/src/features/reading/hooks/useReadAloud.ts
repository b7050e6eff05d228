import { withPlainFractions } from '@hearleaf/contracts'
import { useMedicalNotices } from '@/features/export/hooks/useMedicalNotices'
import type { Speech } from '@/features/voice/store/speaker'
import { writePage } from '../utils/page'
import type { Passage } from '../utils/passage'
import { useReading } from './useReading'

type ReadAloud = {
  /** Reads on from the first line in view. */
  readPage(): void
  readPassage(passage: Passage): void
}

/** Headings are read in the text's language, so that one voice reads it all. */
export function useReadAloud(): ReadAloud {
  const { source, speaker, places, pageKey, textWording: wording } = useReading()
  const notices = useMedicalNotices()

  function toSpeeches({ key, role, text, lang, number, isAside }: Passage): Speech[] {
    if (isAside) return []
    const words = { key, text: withPlainFractions(text), lang }
    if (role !== 'step' || wording.lang !== lang) return [words]
    return [{ ...words, text: wording.t('recipe.spokenStep', { number, text: words.text }) }]
  }

  function read(passages: readonly Passage[]): void {
    const warnings = notices.map((notice) => ({ ...notice, key: 'notice' }))
    void speaker.read([...warnings, ...passages.flatMap(toSpeeches)])
  }

  return {
    readPassage: (passage) => read([passage]),
    readPage() {
      const passages = writePage(source, wording)
      const first = passages.findIndex(({ key }) => key === places.get(pageKey)?.key)
      const rest = passages.slice(Math.max(first, 0))
      read(rest.every(({ isAside }) => isAside) ? passages : rest)
    },
  }
}
