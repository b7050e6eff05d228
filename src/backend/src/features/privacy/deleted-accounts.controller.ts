import { type DeletionStatus, deletionStatusSchema, idSchema } from '@hearleaf/contracts'
import { Controller, Get, Param } from '@nestjs/common'
import { Access } from '@/http/access'
import { Gives } from '@/http/gives'
import { DeletionService } from './deletion.service'

@Controller('deleted-accounts')
@Access('public')
export class DeletedAccountsController {
  constructor(private readonly deletion: DeletionService) {}

  @Get(':id')
  @Gives(deletionStatusSchema)
  status(@Param('id', { schema: idSchema }) id: string): Promise<DeletionStatus> {
    return this.deletion.statusOf(id)
  }
}
