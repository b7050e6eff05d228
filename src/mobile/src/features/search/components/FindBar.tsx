import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { SPACE } from '@/theme/metrics'
import type { Find } from '../hooks/useFind'
import { SearchField } from './SearchField'

export function FindBar({ find }: { find: Find }): ReactNode {
  const { t } = useTranslation()
  const { query, terms, hits, hit, setQuery, step } = find
  const count = t('search.find.count', {
    place: hits.indexOf(hit ?? '') + 1,
    total: hits.length,
  })
  return (
    <Inline gap="none" style={styles.bar}>
      <Stack fill>
        <SearchField
          autoFocus={!query}
          label={t('search.find.label')}
          value={query ?? ''}
          onChangeText={setQuery}
          trailing={
            <Text
              role="status"
              aria-live="polite"
              variant="small"
              tone="muted"
              style={styles.count}
            >
              {terms.length > 0 && count}
            </Text>
          }
        />
      </Stack>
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
  count: { flexShrink: 0, paddingEnd: SPACE.md },
})
