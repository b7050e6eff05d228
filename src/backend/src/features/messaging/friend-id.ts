import { idSchema } from '@hearleaf/contracts'
import { Param } from '@nestjs/common'

export const FriendId = (): ParameterDecorator => Param('friendId', { schema: idSchema })
