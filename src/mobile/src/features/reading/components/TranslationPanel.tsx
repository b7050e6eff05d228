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
import { useTranslationOffer } from '@/features/recording/hooks/useLiveTranslation'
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
  const { note, source, choices, choose, speaker } = useReading()
  const { chooseLanguage } = useTranslating()
  const { showsOriginal } = choices
  const language = ownNameOf(note.targetLang)
  const isBasic = note.translationQuality === 'basic'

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
      <Byline
        icon={isBasic ? TriangleAlert : Languages}
        tone={isBasic ? 'waiting' : 'muted'}
        text={
          isBasic
            ? t('languages.remarks.basic')
            : t('detail.translation.from', { language: ownNameOf(note.sourceLang) })
        }
        action={{
          label: t(showsOriginal ? 'common.hideOriginal' : 'common.showOriginal'),
          onPress: () => choose({ showsOriginal: !showsOriginal }),
        }}
      />
      <TranslationStatus />
    </Stack>
  )
}

function TranslationStatus(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const isOnline = useOnline()
  const { note, document, passages, translationStatus: held } = useReading()
  const { translateInto } = useTranslating()
  const offer = useTranslationOffer(note)
  const status = held ?? (offer === 'none' ? 'unsupported' : 'pending')
  const missing = passages.filter(({ isUntranslated }) => isUntranslated).length
  const translated = passages.filter(({ original }) => original).length
  const meanwhile = t('detail.translation.meanwhile')

  if (status === 'unsupported') {
    const reason =
      note.docType === 'medical' ? 'detail.translation.notMedical' : 'errors.pair_unsupported'
    return <Banner icon={TriangleAlert} message={t(reason)} />
  }
  const isSettled = status === 'done' && !document?.hasUnsentEdits
  if (isSettled || missing === 0) return null
  if (!isOnline) {
    return <Banner icon={CloudOff} title={t('common.waitingForConnection')} message={meanwhile} />
  }
  if (status === 'failed') {
    const retry = { label: t('common.retry'), onPress: () => translateInto(note.targetLang) }
    return (
      <Banner
        tint="danger"
        icon={TriangleAlert}
        message={t('errors.translation_failed')}
        action={retry}
      />
    )
  }
  const percent = format.percent(translated / (translated + missing))
  return (
    <Banner
      tint="neutral"
      icon={Hourglass}
      title={t('detail.translation.pending', { percent })}
      message={meanwhile}
    />
  )
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%' },
  other: { alignSelf: 'center', marginTop: -20 },
})
