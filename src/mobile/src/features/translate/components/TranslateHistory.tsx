import History from 'lucide-react-native/icons/history'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Inline, Stack } from '@/components/Layout'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { useAccount } from '@/features/account/hooks/useAccount'
import { usePairName } from '@/features/languages/hooks/usePairName'
import { useFormat } from '@/i18n/useFormat'

/** It does not redraw with each letter that is typed above it. */
export const TranslateHistory = memo(function TranslateHistory({
  onRecall,
}: {
  onRecall(): void
}): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const pairName = usePairName()
  const dialogs = useDialogs()
  const toast = useToast()
  const { translations } = useAccount()
  const history = useStore(translations.history)

  async function clear(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('translate.clear.title'),
      message: t('translate.clear.message'),
      confirmLabel: t('common.clear'),
      destructive: true,
    })
    if (isConfirmed) await translations.clear()
  }

  if (history.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('translate.empty.title')}
        message={t('translate.empty.message')}
      />
    )
  }
  return (
    <Stack gap="none">
      <Inline wrap justify="space-between">
        <Text variant="heading">{t('translate.history')}</Text>
        <Button
          kind="plain"
          label={t('translate.clear.action')}
          onPress={() => void clear().catch(toast.error)}
          style={{ paddingHorizontal: 0 }}
        />
      </Inline>
      {history.map(({ id, input, sourceLang, targetLang, createdAt }) => (
        <Row
          key={id}
          title={input}
          titleLang={sourceLang}
          titleLines={2}
          detail={format.facts(pairName(sourceLang, targetLang), format.day(createdAt))}
          onPress={() => {
            translations.draft.setState({ input, sourceLang, targetLang })
            onRecall()
          }}
        />
      ))}
    </Stack>
  )
})
