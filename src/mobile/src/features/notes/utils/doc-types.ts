import type { DocType } from '@hearleaf/contracts'
import type { LucideIcon } from 'lucide-react-native'
import ChefHat from 'lucide-react-native/icons/chef-hat'
import FileText from 'lucide-react-native/icons/file-text'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Handshake from 'lucide-react-native/icons/handshake'
import Stethoscope from 'lucide-react-native/icons/stethoscope'

export const DOC_TYPE_ICONS: Record<DocType, LucideIcon> = {
  lecture: GraduationCap,
  meeting: Handshake,
  recipe: ChefHat,
  medical: Stethoscope,
  general: FileText,
}
