import { Volume2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useI18n } from '@/i18n/useI18n'
import type { ReadAloud } from './useReadAloud'

type Props = { reading: ReadAloud; disabled: boolean }

export function ReadAloudButton({ reading, disabled }: Props): ReactNode {
  const label = useI18n().t('voice.read')
  return (
    <button
      className="button"
      title={label}
      aria-label={label}
      aria-pressed={reading.isOn}
      disabled={disabled}
      onClick={reading.toggle}
    >
      <Volume2 />
    </button>
  )
}
