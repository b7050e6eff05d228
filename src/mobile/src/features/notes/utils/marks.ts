import type { Mark } from '@hearleaf/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Bookmark from 'lucide-react-native/icons/bookmark'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ListTodo from 'lucide-react-native/icons/list-todo'

export const MARK_ICONS: Record<Mark['kind'], LucideIcon> = {
  bookmark: Bookmark,
  decision: CircleCheck,
  action: ListTodo,
}
