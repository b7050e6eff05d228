import { type Lang, ownNameOf } from '@hearleaf/contracts'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { Tabs } from '@/components/Tabs'
import { useCapabilities } from '../api/capabilities'
import { usePairName } from '../hooks/usePairName'
import { type LanguageUse, remarksOn } from '../utils/language-offers'
import { LanguageSheet } from './LanguageSheet'

export type LanguagePair = { sourceLang: Lang; targetLang: Lang }
type Side = keyof LanguagePair

const SIDES: Side[] = ['sourceLang', 'targetLang']

type Props = LanguagePair & {
  /** Whether the source is speech, which the server must be able to hear. */
  heard?: boolean
  /** Leaves only the target to change, as during a recording. */
  sourceLocked?: boolean
  onChange(pair: LanguagePair): void
}

export function LanguagePairChip({
  sourceLang,
  targetLang,
  heard,
  sourceLocked,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const pairName = usePairName()
  const [side, setSide] = useState<Side | null>(null)
  const capabilities = useCapabilities()
  const canSwap = !remarksOn(targetLang, { heard }, capabilities).includes('notHeard')
  const pair = { sourceLang, targetLang }
  const name = sourceLang === targetLang ? ownNameOf(sourceLang) : pairName(sourceLang, targetLang)
  const labels = {
    sourceLang: t(heard ? 'languages.spoken' : 'languages.from'),
    targetLang: t('languages.to'),
  }
  const uses: Record<Side, LanguageUse> = {
    // A recording is worth making without a translation, so only hearing is marked for its source.
    sourceLang: heard ? { heard } : { to: targetLang },
    targetLang: { from: sourceLang },
  }

  return (
    <>
      <Chip
        opens
        label={name}
        aria-label={t('common.labelled', { label: t('languages.title'), value: name })}
        onPress={() => setSide(sourceLocked ? 'targetLang' : 'sourceLang')}
      />
      {side && (
        <LanguageSheet
          {...uses[side]}
          title={sourceLocked ? labels.targetLang : t('languages.title')}
          value={pair[side]}
          onChoose={(lang) => onChange({ ...pair, [side]: lang })}
          onClose={() => setSide(null)}
        >
          {!sourceLocked && (
            <Inline>
              <Stack fill>
                <Tabs<Side>
                  tabs={SIDES.map((value) => ({ value, label: labels[value] }))}
                  value={side}
                  onChange={setSide}
                />
              </Stack>
              <IconButton
                icon={ArrowLeftRight}
                label={t('languages.swap')}
                disabled={!canSwap}
                onPress={() => onChange({ sourceLang: targetLang, targetLang: sourceLang })}
              />
            </Inline>
          )}
        </LanguageSheet>
      )}
    </>
  )
}
