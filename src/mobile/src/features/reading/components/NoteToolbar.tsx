import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Search from 'lucide-react-native/icons/search'
import Share from 'lucide-react-native/icons/share'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { useShareMenu } from '@/features/export/hooks/useShareMenu'
import { ReadAloudButton } from '@/features/voice/components/ReadAloudButton'
import { SPACE } from '@/theme/metrics'
import { useNoteMenu } from '../hooks/useNoteMenu'
import { useReadAloud } from '../hooks/useReadAloud'
import { useReading } from '../hooks/useReading'

export function NoteToolbar(): ReactNode {
  const { t } = useTranslation()
  const { source, passages, choose, find, speaker } = useReading()
  const { readPage } = useReadAloud()
  const openShareMenu = useShareMenu()
  const openNoteMenu = useNoteMenu()
  const isEmpty = passages.length === 0

  if (source.isEditing) {
    return (
      <Button
        kind="soft"
        label={t('common.done')}
        onPress={() => choose({ isEditing: false })}
        style={styles.done}
      />
    )
  }
  return (
    <>
      {find.query === null ? (
        <IconButton
          icon={Search}
          label={t('search.find.label')}
          disabled={isEmpty}
          onPress={() => find.setQuery('')}
        />
      ) : (
        <IconButton
          icon={X}
          kind="soft"
          label={t('search.find.close')}
          onPress={() => find.setQuery(null)}
        />
      )}
      <ReadAloudButton speaker={speaker} disabled={isEmpty} onRead={readPage} />
      <IconButton icon={Share} label={t('common.share')} onPress={openShareMenu} />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openNoteMenu} />
    </>
  )
}

const styles = StyleSheet.create({ done: { marginEnd: SPACE.md } })
