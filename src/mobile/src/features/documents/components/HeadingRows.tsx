import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { LineTouchable, TranslationNote, Words } from '@/features/reading/components/RowParts'
import { useReading } from '@/features/reading/hooks/useReading'
import { SPACE } from '@/theme/metrics'
import { useLineMenu } from '../hooks/useLineMenu'
import type { SectionPassage } from '../utils/document-passages'
import { MenuButton } from './LineRow'

type Props = { passage: SectionPassage; children?: ReactNode }

/** Its children go beside it. */
export function HeadingRow({ passage, children }: Props): ReactNode {
  const { t } = useTranslation()
  const { section, card, text } = passage
  if (section.startIndex !== undefined) return <TopicHeading passage={passage} />
  return (
    <View style={card ? styles.onCard : styles.heading}>
      <Inline wrap="tight" justify="space-between">
        <Text
          role="heading"
          variant={section.look === 'summary' ? 'body' : 'heading'}
          weight="bold"
        >
          <Words text={text} />
        </Text>
        {children}
      </Inline>
      {section.look === 'suggestion' && (
        <Text variant="caption" tone="muted">
          {t(section.isAside ? 'documents.alsoHeard.leftOut' : 'documents.alsoHeard.unplaced')}
        </Text>
      )}
    </View>
  )
}

/** The heading of a lecture's section, which plays from its start and can be edited. */
function TopicHeading({ passage }: Props): ReactNode {
  const { player, source } = useReading()
  const { edit, openMenu } = useLineMenu(passage)
  return (
    <Inline gap="none" style={styles.topic}>
      <LineTouchable
        onPress={source.isEditing ? edit : () => player.play(passage.startMs)}
        onMenu={openMenu}
        style={styles.topicWords}
      >
        <Text variant="heading" lang={passage.lang}>
          <Words text={passage.text} />
        </Text>
        <TranslationNote passage={passage} />
      </LineTouchable>
      {source.isEditing && <MenuButton onPress={openMenu} />}
    </Inline>
  )
}

export function SubheadingRow({ passage: { text, lang } }: Props): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="bold"
      tone="muted"
      lang={lang}
      style={styles.sub}
    >
      <Words text={text} />
    </Text>
  )
}

export function RemarkRow({ passage }: Props): ReactNode {
  return (
    <Text tone="muted" style={styles.remark}>
      {passage.text}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.lg, paddingBottom: 2 },
  onCard: { paddingTop: SPACE.xs },
  topic: { marginTop: SPACE.sm, marginBottom: -SPACE.sm },
  topicWords: { flex: 1, paddingVertical: SPACE.sm },
  sub: { paddingTop: SPACE.md },
  remark: { paddingVertical: SPACE.sm },
})
