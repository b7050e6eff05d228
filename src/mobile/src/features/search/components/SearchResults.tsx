import { clockTime } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { EmptyState, ErrorState } from '@/components/EmptyState'
import { IconTile } from '@/components/IconTile'
import { Divider, Inline } from '@/components/Layout'
import { List } from '@/components/List'
import { Row } from '@/components/Row'
import { Scroll } from '@/components/Scroll'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useNoteTitle, useTitleOf } from '@/features/notes/hooks/useNotes'
import { DOC_TYPE_ICONS } from '@/features/notes/utils/doc-types'
import { ReadScreenButton, type ScreenLine } from '@/features/voice/components/ReadScreenButton'
import { useFormat } from '@/i18n/useFormat'
import { SPACE } from '@/theme/metrics'
import type { Found, NoteSearch } from '../hooks/useNoteSearch'
import type { NoteLine } from '../store/note-lines'
import type { NoteResult } from '../store/search-notes'
import { fromFirstMatch } from '../utils/matches'
import { distinctWords, fold } from '../utils/terms'
import { Matches } from './Matches'

export function ReadResultsButton({ search }: { search: NoteSearch }): ReactNode {
  const { t } = useTranslation()
  const titleOf = useTitleOf()
  const results = search.found?.results ?? []
  const linesOf = ({ note, hits }: NoteResult): ScreenLine[] => [
    titleOf(note),
    ...(note.docType === 'medical' ? [t('notes.medical.draft')] : []),
    ...hits,
  ]
  return <ReadScreenButton disabled={results.length === 0} lines={() => results.flatMap(linesOf)} />
}

export function SearchResults({ search }: { search: NoteSearch }): ReactNode {
  const { t } = useTranslation()
  const { found, error, retry, showMore } = search

  if (error || !found?.results.length) {
    const state = found ? 'nothing' : 'start'
    return (
      <Scroll>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <EmptyState
            icon={found ? SearchX : Search}
            title={t(`search.${state}.title`)}
            message={t(`search.${state}.message`)}
          />
        )}
      </Scroll>
    )
  }
  return (
    <List
      key={found.query}
      data={found.results}
      keyExtractor={({ note }) => note.id}
      estimatedItemSize={180}
      onEndReached={showMore}
      onEndReachedThreshold={1}
      renderItem={({ item }) => <ResultRow result={item} found={found} />}
    />
  )
}

/** The words of the query, as typed, that this line holds. The rest may be in the note's title. */
function wordsIn(line: NoteLine, query: string): string {
  const text = fold(line.text)
  const isHeld = (typed: string): boolean =>
    distinctWords(typed).some((word) => text.includes(word))
  return query.split(/\s+/).filter(isHeld).join(' ')
}

function ResultRow({ result, found }: { result: NoteResult; found: Found }): ReactNode {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const format = useFormat()
  const { note, hits, hitCount } = result

  function open(line?: NoteLine): void {
    const hit = line && {
      view: line.view,
      key: line.key,
      atMs: line.atMs,
      query: wordsIn(line, found.query),
    }
    navigate('NoteDetail', { noteId: note.id, hit })
  }

  return (
    <>
      <Row
        bold
        divided={false}
        title={useNoteTitle(note)}
        titleLang={note.title ? note.sourceLang : undefined}
        titleLines={2}
        detail={format.facts(
          format.day(note.createdAt),
          hitCount > 0 && t('search.hits', { count: hitCount }),
          note.docType === 'medical' && t('notes.medical.draft')
        )}
        leading={<IconTile icon={DOC_TYPE_ICONS[note.docType]} />}
        onPress={() => open(hits[0])}
      />
      {hits.map((line) => (
        <Touchable key={line.key} onPress={() => open(line)} style={styles.hit}>
          <Inline gap="md" align="baseline">
            <Text variant="small" tone="accent" centered style={styles.time}>
              {line.atMs !== undefined && clockTime(line.atMs)}
            </Text>
            <Text variant="caption" lang={line.lang} numberOfLines={3} style={styles.words}>
              <Matches text={fromFirstMatch(line.text, found.terms)} terms={found.terms} />
            </Text>
          </Inline>
        </Touchable>
      ))}
      <Divider />
    </>
  )
}

const styles = StyleSheet.create({
  hit: { paddingBottom: SPACE.sm },
  time: { flexShrink: 0, minWidth: 40 },
  words: { flex: 1 },
})
