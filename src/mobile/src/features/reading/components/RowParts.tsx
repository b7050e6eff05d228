import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { Touchable, type TouchableProps } from '@/components/Touchable'
import { MARK_ICONS } from '@/features/notes/utils/marks'
import { Matches } from '@/features/search/components/Matches'
import { useReading } from '../hooks/useReading'
import { marksOn } from '../utils/moments'
import type { Passage } from '../utils/passage'

/** Goes inside a `Text`, and marks what is being searched for in the note. */
export function Words({ text }: { text: string }): ReactNode {
  return <Matches text={text} terms={useReading().find.terms} />
}

/** A line that a long press opens a menu for. Screen readers offer that menu as an action. */
export function LineTouchable({
  onMenu,
  ...props
}: TouchableProps & { onMenu(): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Touchable
      {...props}
      onLongPress={() => onMenu()}
      accessibilityActions={[{ name: 'longpress', label: t('detail.line.menu') }]}
      onAccessibilityAction={() => onMenu()}
    />
  )
}

export function MarkBadges({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation()
  const kinds = new Set(marksOn(useReading().marks, passage.sources).map(({ kind }) => kind))
  return [...kinds].map((kind) => (
    <Inline key={kind} gap="xs">
      <Icon icon={MARK_ICONS[kind]} size={14} tone="accent" filled={kind === 'bookmark'} />
      <Text variant="small" tone="accent">
        {t(`notes.mark.${kind}`)}
      </Text>
    </Inline>
  ))
}

/**
 * Under a line of a translated page: its original, or the word that it has no translation. One that
 * is on its way gets no word, which would move the rows below as it went.
 */
export function TranslationNote({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation()
  const { note, choices, isTranslating } = useReading()
  if (passage.isUntranslated && !isTranslating) {
    return (
      <Text variant="small" weight="medium" tone="waiting">
        {t('notes.untranslated.failed')}
      </Text>
    )
  }
  const isWanted = choices.showsOriginal || choices.tappedKey === passage.key
  if (!isWanted || !passage.original) return null
  return (
    <Text variant="caption" tone="muted" lang={note.sourceLang}>
      {passage.original}
    </Text>
  )
}
