import type { TranslationItem } from '@hearleaf/contracts'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { failedWith } from '@/api/api-error'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useCopy } from '@/components/useCopy'
import { useOnline } from '@/core/context'
import { SpeakButton } from '@/features/voice/components/SpeakButton'
import { useSpeaker } from '@/features/voice/hooks/useSpeaker'
import { errorMessage } from '@/i18n/messages'
import { useFormat } from '@/i18n/useFormat'
import { SPACE } from '@/theme/metrics'
import type { Translator } from '../hooks/useTranslator'

export function TranslateResult({ translator }: { translator: Translator }): ReactNode {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const { result, failure, translate } = translator
  if (result) return <ResultCard key={result.id} item={result} />
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        title={t('common.waitingForConnection')}
        message={t('translate.offline')}
      />
    )
  }
  // An empty allowance has a banner of its own.
  if (!failure || failedWith(failure, 'out_of_translations')) return null
  const retry = failedWith(failure, 'pair_unsupported')
    ? undefined
    : { label: t('common.retry'), onPress: translate }
  return <Banner tint="danger" message={errorMessage(t, failure)} action={retry} />
}

function ResultCard({ item }: { item: TranslationItem }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const copy = useCopy()
  const speaker = useSpeaker('chosen')
  const { id, output, targetLang, quality, problem } = item
  return (
    <Card tint="accent">
      <Text
        selectable
        testID="translation"
        aria-live="polite"
        variant="transcript"
        tone="strong"
        lang={targetLang}
      >
        {output}
      </Text>
      <Inline gap="none" style={{ marginEnd: -SPACE.sm, marginBottom: -SPACE.sm }}>
        <Stack fill>
          <Text variant="caption" tone={problem ? 'waiting' : 'muted'}>
            {format.facts(
              quality === 'basic' && t('languages.remarks.basic'),
              problem && t('talk.problem.partial')
            )}
          </Text>
        </Stack>
        <SpeakButton
          speaker={speaker}
          speech={{ key: id, text: output, lang: targetLang, isOwn: true }}
        />
        <IconButton
          icon={Copy}
          size={20}
          kind="plain"
          label={t('common.copy')}
          onPress={() => copy(output)}
        />
      </Inline>
    </Card>
  )
}
