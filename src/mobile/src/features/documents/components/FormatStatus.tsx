import type { ErrorCode } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { Inline, Stack } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Spinner } from '@/components/Spinner'
import { Text } from '@/components/Text'
import { UsageBar } from '@/components/UsageBar'
import { useOnline } from '@/core/context'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useNoteActions } from '@/features/notes/hooks/useNoteActions'
import { useReading } from '@/features/reading/hooks/useReading'
import { useFormatting } from '../hooks/useFormatting'

type Remedy = { label: string; onPress(): void }

export function FormatProgress(): ReactNode {
  const { t } = useTranslation()
  const { note, document } = useReading()
  const progress = document?.isRequested ? undefined : document?.confirmed?.progress
  const { total = 0, done = 0 } = progress ?? {}

  if (!useOnline()) {
    return (
      <Banner
        icon={CloudOff}
        title={t('common.waitingForConnection')}
        message={t('documents.format.offline')}
      />
    )
  }
  const waiting = note.transcription === 'pending' ? 'afterTranscript' : 'running'
  return (
    <Card>
      <Stack gap="sm">
        <Inline role="status">
          <Spinner />
          <Text variant="caption" weight="bold">
            {total > 0
              ? t('documents.format.wording', { done, total })
              : t(`documents.format.${waiting}`)}
          </Text>
        </Inline>
        {total > 0 && <UsageBar fraction={done / total} />}
        <Text variant="caption" tone="muted">
          {t('documents.format.mayLeave')}
        </Text>
      </Stack>
    </Card>
  )
}

/** Why there is no document, or why it is not all that it could be. */
export function FormatProblem(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const actions = useNoteActions()
  const { format } = useFormatting()
  const { documents } = useAccount()
  const { note, document } = useReading()
  if (!document) return null

  const { confirmed, body, refusal } = document
  const retry = { label: t('common.retry'), onPress: format }
  const seePlans = { label: t('common.seePlans'), onPress: () => navigation.navigate('Plans') }
  const changeType = { label: t('detail.menu.changeType'), onPress: () => actions.changeType(note) }
  const remedies: Partial<Record<ErrorCode, Remedy>> = {
    format_failed: retry,
    plan_required: seePlans,
    out_of_format_runs: seePlans,
    no_recipe_found: changeType,
    format_language_unsupported: changeType,
  }
  const dismiss = (): void => void documents.dismissRefusal(note.id).catch(toast.error)
  const code = refusal ?? confirmed?.failure
  const isMended = code === 'no_recipe_found' && note.docType !== 'recipe'

  if (code && !isMended) {
    return (
      <Banner
        icon={TriangleAlert}
        tint={code === 'format_failed' ? 'danger' : 'waiting'}
        message={t(`errors.${code}`)}
        action={remedies[code]}
        onDismiss={refusal ? dismiss : undefined}
      />
    )
  }
  if (body && body.kind !== note.docType) {
    return (
      <Banner
        tint="neutral"
        icon={Info}
        message={t('documents.format.otherType', { type: t(`notes.type.${body.kind}`) })}
        action={{ label: t('documents.format.again'), onPress: format }}
      />
    )
  }
  if (!confirmed?.progress.failed) return null
  return <Banner tint="neutral" icon={Info} message={t('documents.format.partly')} action={retry} />
}
