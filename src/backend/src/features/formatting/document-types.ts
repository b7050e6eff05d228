import type { DocumentBody } from '@hearleaf/contracts'
import type { DocumentType } from './document-type'

export const DOCUMENT_TYPES: { [Body in DocumentBody as Body['kind']]: DocumentType<Body> } = {}
