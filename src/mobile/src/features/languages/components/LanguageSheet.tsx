import { type Lang, LANGUAGES, ownNameOf } from '@hearleaf/contracts'
import Search from 'lucide-react-native/icons/search'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ChoiceRow } from '@/components/ChoiceList'
import { EmptyState } from '@/components/EmptyState'
import { Field } from '@/components/Field'
import { Stack } from '@/components/Layout'
import { List } from '@/components/List'
import { Sheet } from '@/components/overlays/Sheet'
import { Text } from '@/components/Text'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useFormat } from '@/i18n/useFormat'
import { SPACE } from '@/theme/metrics'
import { useCapabilities } from '../api/capabilities'
import { useRecentLanguages } from '../hooks/useRecentLanguages'
import {
  arrangeLanguages,
  type LanguageUse,
  type Remark,
  remarksOn,
} from '../utils/language-offers'

export type LanguageOptions = LanguageUse & { languages?: readonly Lang[] }

type Props = LanguageOptions & {
  title: string
  value: Lang
  onChoose(lang: Lang): void
  onClose(): void
  /** Goes above the search box, and makes way for the keyboard. */
  children?: ReactNode
}

type Line = { kind: 'heading'; key: string } | { kind: 'language'; key: Lang }

export function LanguageSheet({
  title,
  value,
  languages = LANGUAGES,
  onChoose,
  onClose,
  children,
  ...use
}: Props): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const capabilities = useCapabilities()
  const [{ nativeLang }] = usePreferences()
  const [picked, remember] = useRecentLanguages()
  const isTyping = useKeyboardOpen()
  const [query, setQuery] = useState('')

  const remarksOf = (lang: Lang): Remark[] => remarksOn(lang, use, capabilities)
  const localNameOf = (lang: Lang): string => t(`languages.names.${lang}`)
  const recent = [...new Set([value, ...(picked ?? []), nativeLang])]
  const sections = arrangeLanguages({ languages, recent, query, remarksOf, localNameOf })
  const lines = sections.flatMap((section) => {
    const rows = section.languages.map((key): Line => ({ kind: 'language', key }))
    if (!section.name) return rows
    return [{ kind: 'heading', key: t(`languages.${section.name}`) } satisfies Line, ...rows]
  })

  function drawLanguage(lang: Lang): ReactNode {
    const remarks = remarksOf(lang)
    return (
      <ChoiceRow
        label={ownNameOf(lang)}
        lang={lang}
        detail={format.facts(
          localNameOf(lang) !== ownNameOf(lang) && localNameOf(lang),
          ...remarks.map((remark) => t(`languages.remarks.${remark}`))
        )}
        detailTone={remarks.length > 0 ? 'waiting' : 'muted'}
        disabled={remarks.includes('notHeard')}
        chosen={lang === value}
        onPress={() => {
          remember(lang)
          onChoose(lang)
          onClose()
        }}
      />
    )
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Stack gutter style={styles.top}>
        {!isTyping && children}
        <Field
          compact
          icon={Search}
          label={t('languages.search')}
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </Stack>
      {picked && (
        <List
          key={`${value} ${query}`}
          data={lines}
          keyExtractor={(line) => line.key}
          estimatedItemSize={62}
          renderItem={({ item }) =>
            item.kind === 'language' ? (
              drawLanguage(item.key)
            ) : (
              <Text role="heading" variant="small" tone="muted" style={styles.heading}>
                {item.key}
              </Text>
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title={t('languages.noMatch')}
              message={t('languages.noMatchHint')}
            />
          }
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  top: { paddingVertical: SPACE.xs },
  heading: { paddingTop: SPACE.lg },
})
