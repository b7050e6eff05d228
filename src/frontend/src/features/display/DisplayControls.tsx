import { AArrowDown, AArrowUp, Contrast } from 'lucide-react'
import type { ReactNode } from 'react'
import { useI18n } from '@/i18n/useI18n'
import { TEXT_SIZES, useDisplay } from './useDisplay'

export function DisplayControls({ withTextSize = false }: { withTextSize?: boolean }): ReactNode {
  const { t } = useI18n()
  const [{ sizeStep, highContrast }, change] = useDisplay()
  const sizeButtons = [
    { label: t('display.smaller'), Icon: AArrowDown, step: sizeStep - 1 },
    { label: t('display.larger'), Icon: AArrowUp, step: sizeStep + 1 },
  ]

  return (
    <>
      {withTextSize && (
        <div role="group" aria-label={t('display.textSize')} className="button-pair">
          {sizeButtons.map(({ label, Icon, step }) => (
            // `disabled` would drop the keyboard's focus at the last step.
            <button
              key={label}
              className="button"
              title={label}
              aria-label={label}
              aria-disabled={!TEXT_SIZES[step]}
              onClick={() => TEXT_SIZES[step] && change({ sizeStep: step })}
            >
              <Icon size={28} />
            </button>
          ))}
        </div>
      )}
      <button
        className="button"
        title={t('display.highContrast')}
        aria-label={t('display.highContrast')}
        aria-pressed={highContrast}
        onClick={() => change({ highContrast: !highContrast })}
      >
        <Contrast />
      </button>
    </>
  )
}
