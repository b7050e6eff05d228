import Languages from 'lucide-react-native/icons/languages'
import { type ReactNode, useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Scroll } from '@/components/Scroll'
import { NoTranslationsBanner } from '@/features/talk/components/NoTranslationsBanner'
import { TranslateForm } from '@/features/translate/components/TranslateForm'
import { TranslateHistory } from '@/features/translate/components/TranslateHistory'
import { TranslateResult } from '@/features/translate/components/TranslateResult'
import { useTranslator } from '@/features/translate/hooks/useTranslator'

export function TranslateScreen(): ReactNode {
  const { t } = useTranslation()
  const translator = useTranslator()
  const page = useRef<ScrollView>(null)
  const scrollToTop = useCallback(() => page.current?.scrollTo({ y: 0 }), [])
  return (
    <Screen
      title={t('home.modes.translate')}
      scroll={false}
      footer={
        <Button
          icon={Languages}
          label={t('translate.action')}
          disabled={!translator.canTranslate}
          busy={translator.isBusy}
          onPress={translator.translate}
        />
      }
    >
      <Scroll ref={page}>
        <NoTranslationsBanner />
        <TranslateForm translator={translator} />
        <TranslateResult translator={translator} />
        <TranslateHistory onRecall={scrollToTop} />
      </Scroll>
    </Screen>
  )
}
