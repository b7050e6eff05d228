import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { UsersModule } from '@/features/users/users.module'
import { LedgerService } from './ledger.service'
import { PurchasesController } from './purchases.controller'
import { PurchasesRepository } from './purchases.repository'
import { PurchasesService } from './purchases.service'

@Module({
  imports: [AttemptsModule, EntitlementsModule, UsersModule],
  controllers: [PurchasesController],
  providers: [LedgerService, PurchasesRepository, PurchasesService],
  exports: [LedgerService],
})
export class PurchasesModule {}
