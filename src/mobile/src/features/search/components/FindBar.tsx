import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import type { Find } from '../hooks/useFind'
import { SearchField } from './SearchField'

export function FindBar({ find }: { find: Find }): ReactNode {
  const { t } = useTranslation()
  const { query, terms, hits, hit, setQuery, step } = find
  const { isCramped } = useTheme()
  const place = hits.indexOf(hit ?? '') + 1
  const count = (
    <Text role="status" aria-live="polite" variant="small" tone="muted" style={styles.count}>
      {terms.length > 0 && t('search.find.count', { place, total: hits.length })}
    </Text>
  )
  return (
    <Inline wrap gap="none" justify="flex-end" style={styles.bar}>
      <Stack fill={!isCramped} style={isCramped && styles.ownLine}>
        <SearchField
          autoFocus={!query}
          label={t('search.find.label')}
          value={query ?? ''}
          onChangeText={setQuery}
          trailing={!isCramped && count}
        />
      </Stack>
      {isCramped && count}
      <IconButton
        icon={ChevronUp}
        label={t('search.find.previous')}
        disabled={hits.length < 2}
        onPress={() => step(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('search.find.next')}
        disabled={hits.length < 2}
        onPress={() => step(1)}
      />
    </Inline>
  )
}

const styles = StyleSheet.create({
  bar: { marginEnd: -SPACE.md },
  ownLine: { width: '100%', paddingEnd: SPACE.md },
  count: { flexShrink: 0, paddingEnd: SPACE.md },
})
