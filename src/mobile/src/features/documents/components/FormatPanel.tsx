import Pencil from 'lucide-react-native/icons/pencil'
import Quote from 'lucide-react-native/icons/quote'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { PlanBadge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { useEntitlement } from '@/features/plans/api/entitlement'
import { Byline } from '@/features/reading/components/Byline'
import { useReading } from '@/features/reading/hooks/useReading'
import { SPACE } from '@/theme/metrics'
import { useFormatting } from '../hooks/useFormatting'
import { FormatProblem, FormatProgress } from './FormatStatus'

/** The head of the Formatted tab: the offer to format, or how the document stands. */
export function FormatPanel(): ReactNode {
  const { note, document, passages } = useReading()
  const isRunning = document?.isRequested || document?.confirmed?.status === 'pending'
  const isCleared = note.rawCleared && passages.length === 0
  return (
    <>
      {isRunning ? <FormatProgress /> : <FormatProblem />}
      {document?.body ? <DocumentByline /> : !isRunning && !isCleared && <FormatOffer />}
    </>
  )
}

function FormatOffer(): ReactNode {
  const { t } = useTranslation()
  const { note } = useReading()
  const { needsPlan, format } = useFormatting()
  const runsLeft = useEntitlement()?.formatRunsLeft
  return (
    <Card style={styles.offer}>
      <Text variant="caption">{t(`documents.format.offer.${note.docType}`)}</Text>
      <Button
        icon={Sparkles}
        label={t('documents.format.action')}
        badge={needsPlan && <PlanBadge />}
        onPress={format}
      />
      {runsLeft && !needsPlan ? (
        <Text variant="small" weight="regular" tone="muted" centered>
          {t('documents.format.runsLeft', { count: runsLeft })}
        </Text>
      ) : null}
    </Card>
  )
}

function DocumentByline(): ReactNode {
  const { t } = useTranslation()
  const { document, source, choose } = useReading()
  const isWorded = document?.confirmed?.worded
  if (source.isEditing) return <Byline icon={Pencil} text={t('documents.editingHint')} />
  return (
    <Byline
      icon={isWorded ? Sparkles : Quote}
      text={t(isWorded ? 'documents.worded' : 'documents.ownWords')}
      action={{ icon: Pencil, label: t('common.edit'), onPress: () => choose({ isEditing: true }) }}
    />
  )
}

const styles = StyleSheet.create({
  offer: { gap: SPACE.sm, marginVertical: SPACE.xs },
})
