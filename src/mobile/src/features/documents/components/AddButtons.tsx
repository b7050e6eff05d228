import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { SPACE } from '@/theme/metrics'
import { useEdits } from '../hooks/useEdits'
import type { OutlineSection } from '../utils/outline'

type Props = { section: OutlineSection; onPress?(): void }

export function AddLineButton({ section, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const edits = useEdits()
  const title = t('documents.addTo', { heading: section.heading })
  return (
    <Button
      kind="plain"
      icon={Plus}
      label={t('documents.add')}
      aria-label={title}
      onPress={onPress ?? (() => edits.addLine(section.list, title))}
      style={styles.line}
    />
  )
}

export function AddSectionButton(): ReactNode {
  const { t } = useTranslation()
  const edits = useEdits()
  const label = t('documents.addSection')
  return (
    <Button
      kind="outlined"
      icon={Plus}
      label={label}
      onPress={() => edits.addLine('sections', label)}
      style={styles.section}
    />
  )
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', paddingStart: 0 },
  section: { marginTop: SPACE.sm },
})
