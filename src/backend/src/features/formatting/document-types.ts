import type { DocumentBody } from '@hearleaf/contracts'
import type { DocumentType } from './document-type'
import { general } from './general'
import { lecture } from './lecture'
import { meeting } from './meeting'
import { medical } from './medical'
import { recipe } from './recipe'

export const DOCUMENT_TYPES: { [Body in DocumentBody as Body['kind']]: DocumentType<Body> } = {
  general,
  lecture,
  meeting,
  medical,
  recipe,
}
