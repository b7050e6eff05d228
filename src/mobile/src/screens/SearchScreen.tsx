import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { Stack } from '@/components/Layout'
import { Screen } from '@/components/Screen'
import { SearchField } from '@/features/search/components/SearchField'
import { ReadResultsButton, SearchResults } from '@/features/search/components/SearchResults'
import { useNoteSearch } from '@/features/search/hooks/useNoteSearch'

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const search = useNoteSearch(query)
  const erase = (
    <IconButton icon={X} size={20} label={t('search.erase')} onPress={() => setQuery('')} />
  )
  return (
    <Screen
      title={t('common.search')}
      scroll={false}
      actions={<ReadResultsButton search={search} />}
    >
      <Stack fill gap="xs">
        <Stack gutter>
          <SearchField
            label={t('search.label')}
            value={query}
            onChangeText={setQuery}
            trailing={query ? erase : null}
          />
        </Stack>
        <SearchResults search={search} />
      </Stack>
    </Screen>
  )
}
