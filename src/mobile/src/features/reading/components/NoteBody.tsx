import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Stack } from '@/components/Layout'
import { Scroll } from '@/components/Scroll'
import { Tabs } from '@/components/Tabs'
import { FormatPanel } from '@/features/documents/components/FormatPanel'
import { ImportProgress } from '@/features/import/components/ImportProgress'
import { useImportStatus } from '@/features/import/hooks/useImportStatus'
import { MedicalBanner } from '@/features/notes/components/MedicalBanner'
import { NoteStatusBanner } from '@/features/notes/components/NoteStatusBanner'
import { EarlyEndBanner } from '@/features/recording/components/RecordingNotices'
import { isTranslated } from '@/features/recording/hooks/useLiveTranslation'
import { FindBar } from '@/features/search/components/FindBar'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { TABS } from '../hooks/usePage'
import { useReading } from '../hooks/useReading'
import { MarksChip } from './MarksChip'
import { NoText } from './NoText'
import { NoteHeading } from './NoteHeading'
import { PassageList } from './PassageList'
import { TranslationOffer, TranslationPanel } from './TranslationPanel'

export function NoteBody(): ReactNode {
  const { t } = useTranslation()
  const { note, isMedical, choices, choose, find, speaker } = useReading()
  const importStatus = useImportStatus(note.id)
  const { isCramped } = useTheme()
  const isFinding = find.query !== null

  if (importStatus) {
    return (
      <Scroll>
        <NoteHeading />
        <ImportProgress noteId={note.id} status={importStatus} />
      </Scroll>
    )
  }

  const heading = !isFinding && <NoteHeading />
  const banner = isMedical && <MedicalBanner />
  return (
    <>
      <Stack gutter gap="xs">
        {isFinding && <FindBar find={find} />}
        {!isCramped && heading}
        {!isCramped && banner}
        <Tabs
          tabs={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
          value={choices.tab}
          onChange={(tab) => {
            void speaker.stop()
            choose({ tab, isEditing: false })
          }}
        />
      </Stack>
      <TabContent>
        {isCramped && heading}
        {isCramped && banner}
      </TabContent>
    </>
  )
}

function TabContent({ children }: { children: ReactNode }): ReactNode {
  const { note, choices, passages, pageKey, isLoading } = useReading()
  const { tab } = choices
  const offersTranslation = tab === 'translated' && !isTranslated(note)
  if (isLoading) return null

  const header = (
    <>
      {children}
      <EarlyEndBanner note={note} />
      <NoteStatusBanner note={note} />
      {tab === 'raw' && <MarksChip />}
      {tab === 'formatted' && <FormatPanel />}
      {tab === 'translated' && !offersTranslation && <TranslationPanel />}
    </>
  )
  if (passages.length > 0) return <PassageList key={pageKey} header={header} />
  return (
    <Scroll contentContainerStyle={styles.empty}>
      {header}
      {offersTranslation ? <TranslationOffer /> : <NoText />}
    </Scroll>
  )
}

const styles = StyleSheet.create({ empty: { gap: SPACE.sm, paddingTop: SPACE.sm } })
