import { type Entitlement, entitlementSchema } from '@hearleaf/contracts'
import { Controller, Get } from '@nestjs/common'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { EntitlementsService } from './entitlements.service'

@Controller('me/entitlement')
@Access('user')
export class EntitlementsController {
  constructor(private readonly entitlements: EntitlementsService) {}

  @Get()
  @Gives(entitlementSchema)
  get(@UserId() userId: string): Promise<Entitlement> {
    return this.entitlements.get(userId)
  }
}
