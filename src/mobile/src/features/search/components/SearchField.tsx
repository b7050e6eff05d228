import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { Field, type FieldProps } from '@/components/Field'

export function SearchField(props: FieldProps): ReactNode {
  return (
    <Field
      compact
      autoFocus
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  )
}
