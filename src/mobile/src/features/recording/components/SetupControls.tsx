import { LANGUAGES } from '@hearleaf/contracts'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Inline, Stack } from '@/components/Layout'
import { Switch } from '@/components/Switch'
import { useOnline } from '@/core/context'
import { LanguagePairChip } from '@/features/languages/components/LanguagePairChip'
import { LanguageSheet } from '@/features/languages/components/LanguageSheet'
import type { LocalNote } from '@/features/notes/store/local-note'
import { DOC_TYPE_ICONS } from '@/features/notes/utils/doc-types'
import { isTranslated, useTranslationOffer } from '../hooks/useLiveTranslation'
import { type SetupForm, useNoteSetupForm } from '../hooks/useSetup'

export function NoteSetupControls({ note }: { note: LocalNote }): ReactNode {
  return <SetupControls form={useNoteSetupForm(note)} />
}

export function SetupControls({ form }: { form: SetupForm }): ReactNode {
  const { t } = useTranslation()
  const { docType, sourceLang, targetLang } = form.setup
  const { changeType, changeLanguages } = form
  const type = t(`notes.type.${docType}`)
  return (
    <Stack gap="none">
      <Inline wrap style={{ rowGap: 0 }}>
        <Chip
          opens
          icon={DOC_TYPE_ICONS[docType]}
          label={type}
          aria-label={t('recording.typeLabel', { type })}
          onPress={() => void changeType()}
        />
        <LanguagePairChip
          heard
          sourceLang={sourceLang}
          targetLang={targetLang}
          onChange={changeLanguages}
        />
      </Inline>
      <TranslationSwitch {...form} />
    </Stack>
  )
}

function TranslationSwitch({ setup, changeLanguages }: SetupForm): ReactNode {
  const { t } = useTranslation()
  const offer = useTranslationOffer(setup)
  const isOnline = useOnline()
  const [isChoosing, setChoosing] = useState(false)
  const isOn = isTranslated(setup) && offer !== 'none'

  function detail(): string | undefined {
    if (offer === 'none') return t('recording.translation.unsupported')
    if (isOn && !isOnline) return t('common.waitingForConnection')
    if (isOn && offer === 'basic') return t('languages.remarks.basic')
  }

  function toggle(translate: boolean): void {
    const needsAnotherLanguage = setup.sourceLang === setup.targetLang || offer === 'none'
    if (translate && needsAnotherLanguage) setChoosing(true)
    else changeLanguages({ translate })
  }

  return (
    <>
      <Switch
        label={t('recording.translation.label')}
        detail={detail()}
        value={isOn}
        onChange={toggle}
      />
      {isChoosing && (
        <LanguageSheet
          title={t('languages.to')}
          from={setup.sourceLang}
          value={setup.targetLang}
          languages={LANGUAGES.filter((other) => other !== setup.sourceLang)}
          onChoose={(targetLang) => changeLanguages({ targetLang, translate: true })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
