import { ownNameOf } from '@hearleaf/contracts'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Languages from 'lucide-react-native/icons/languages'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { EmptyState } from '@/components/EmptyState'
import { Inline, Stack } from '@/components/Layout'
import { useOnline } from '@/core/context'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useFormat } from '@/i18n/useFormat'
import { useReading } from '../hooks/useReading'
import { useTranslating } from '../hooks/useTranslating'
import { Byline } from './Byline'

const TEXTS = ['notes', 'transcript'] as const

/** The Translated tab of a note that has no translation yet. */
export function TranslationOffer(): ReactNode {
  const { t } = useTranslation()
  const { note } = useReading()
  const [{ nativeLang }] = usePreferences()
  const { isBusy, translateInto, chooseLanguage } = useTranslating()
  const lang = [note.targetLang, nativeLang].find((other) => other !== note.sourceLang)
  const choose = { label: t('detail.translation.choose'), onPress: chooseLanguage }
  const suggested = lang && {
    label: t('detail.translation.into', { language: ownNameOf(lang) }),
    onPress: () => translateInto(lang),
  }

  return (
    <Stack fill justify="center">
      <Stack gap="none">
        <EmptyState
          icon={Languages}
          title={t('detail.translation.offer.title')}
          message={t('detail.translation.offer.message')}
          action={{ ...(suggested ?? choose), kind: 'primary', busy: isBusy }}
        />
        {suggested && <Button kind="plain" {...choose} style={styles.other} />}
      </Stack>
    </Stack>
  )
}

export function TranslationPanel(): ReactNode {
  const { t } = useTranslation()
  const { note, source, choose, speaker } = useReading()
  const { chooseLanguage } = useTranslating()
  const language = ownNameOf(note.targetLang)

  function show(translatedText: (typeof TEXTS)[number]): void {
    void speaker.stop()
    choose({ translatedText })
  }

  return (
    <Stack gap="xs">
      <Inline wrap="tight" justify="space-between">
        <Chip
          opens
          label={language}
          aria-label={t('common.labelled', { label: t('languages.to'), value: language })}
          onPress={chooseLanguage}
        />
        {source.body && (
          <Inline
            wrap="tight"
            role="radiogroup"
            aria-label={t('detail.tabs.translated')}
            style={styles.chips}
          >
            {TEXTS.map((text) => (
              <Chip
                key={text}
                role="radio"
                aria-checked={text === source.view.text}
                kind={text === source.view.text ? 'soft' : 'outlined'}
                label={t(`detail.translation.${text}`)}
                onPress={() => show(text)}
              />
            ))}
          </Inline>
        )}
      </Inline>
      <TranslationByline />
      <TranslationProblem />
    </Stack>
  )
}

/** It tells the progress too, since a banner would move the page as it went. */
function TranslationByline(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { note, passages, isTranslating, choices, choose } = useReading()
  const isBasic = note.translationQuality === 'basic'
  const missing = passages.filter(({ isUntranslated }) => isUntranslated).length
  const done = passages.filter(({ original }) => original).length
  const isUnderWay = isTranslating && missing > 0
  const settledIcon = isBasic ? TriangleAlert : Languages
  const remarks = format.facts(
    isUnderWay &&
      t('detail.translation.pending', { percent: format.percent(done / (done + missing)) }),
    isBasic && t('languages.remarks.basic')
  )
  return (
    <Byline
      icon={isUnderWay ? Hourglass : settledIcon}
      tone={isBasic ? 'waiting' : 'muted'}
      text={remarks || t('detail.translation.from', { language: ownNameOf(note.sourceLang) })}
      action={{
        label: t(choices.showsOriginal ? 'common.hideOriginal' : 'common.showOriginal'),
        onPress: () => choose({ showsOriginal: !choices.showsOriginal }),
      }}
    />
  )
}

function TranslationProblem(): ReactNode {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const { note, passages, translationStatus: status } = useReading()
  const { translateInto } = useTranslating()

  if (status === 'unsupported') {
    const reason =
      note.docType === 'medical' ? 'detail.translation.notMedical' : 'errors.pair_unsupported'
    return <Banner icon={TriangleAlert} message={t(reason)} />
  }
  if (status === 'done' || !passages.some(({ isUntranslated }) => isUntranslated)) return null
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        title={t('common.waitingForConnection')}
        message={t('detail.translation.meanwhile')}
      />
    )
  }
  if (status !== 'failed') return null
  return (
    <Banner
      tint="danger"
      icon={TriangleAlert}
      message={t('errors.translation_failed')}
      action={{ label: t('common.retry'), onPress: () => translateInto(note.targetLang) }}
    />
  )
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%' },
  other: { alignSelf: 'center', marginTop: -20 },
})
