import {
  type Entitlement,
  entitlementSchema,
  type Receipt,
  receiptSchema,
  type StoreList,
  storeListSchema,
  type StoreName,
  storeNameSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Headers, Param, Post } from '@nestjs/common'
import { Access, bearerToken, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { PurchasesService } from './purchases.service'

@Controller()
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Get('stores')
  @Access('public')
  @Gives(storeListSchema)
  listStores(): StoreList {
    return this.purchases.listStores()
  }

  @Post('me/purchases')
  @Access('user')
  @Gives(entitlementSchema)
  redeem(
    @UserId() userId: string,
    @Body({ schema: receiptSchema }) receipt: Receipt
  ): Promise<Entitlement> {
    return this.purchases.redeem(userId, receipt)
  }

  @Post('stores/:store/notifications')
  @Access('public')
  @Gives()
  hear(
    @Param('store', { schema: storeNameSchema }) store: StoreName,
    @Body() body: unknown,
    @Headers('authorization') authorization?: string
  ): Promise<void> {
    return this.purchases.hear(store, { body, bearerToken: bearerToken(authorization) })
  }
}
