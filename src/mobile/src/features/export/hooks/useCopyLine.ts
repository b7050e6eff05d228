import { useCopy } from '@/components/useCopy'
import { useMedicalNotices } from './useMedicalNotices'

export function useCopyLine(): (text: string) => void {
  const copy = useCopy()
  const notices = useMedicalNotices().map((notice) => notice.text)
  return (text) => copy([...notices, text].join('\n'))
}
