import { deleteChat } from '@/features/chat/store/live-chat'
import { DOCUMENT_OPERATIONS } from '@/features/documents/api/operations'
import { documentPart } from '@/features/documents/store/held-document'
import { uploadImport } from '@/features/import/api/operations'
import { MESSAGE_OPERATIONS } from '@/features/messages/api/operations'
import { NOTE_OPERATIONS } from '@/features/notes/api/operations'
import type { NotePart } from '@/features/notes/store/note-part'
import { segmentsPart } from '@/features/notes/store/segments-part'
import { translationPart } from '@/features/notes/store/translation-part'
import { RECORDING_OPERATIONS } from '@/features/recording/api/operations'
import { searchPart } from '@/features/search/store/search-index'
import type { Operation } from '@/features/sync/operation'
import { clearHistory } from '@/features/translate/store/translations'

/** All that the outbox can send. */
export const OPERATIONS: readonly Operation<unknown>[] = [
  ...NOTE_OPERATIONS,
  ...RECORDING_OPERATIONS,
  ...DOCUMENT_OPERATIONS,
  ...MESSAGE_OPERATIONS,
  uploadImport,
  clearHistory,
  deleteChat,
]

/** All that the phone keeps of each note, in the order in which it is fetched. */
export const NOTE_PARTS: readonly NotePart[] = [
  segmentsPart,
  documentPart,
  translationPart,
  searchPart,
]
