import { idSchema } from '@hearleaf/contracts'
import { Param } from '@nestjs/common'

export const NoteId = (): ParameterDecorator => Param('id', { schema: idSchema })
