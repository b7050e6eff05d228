import { Module } from '@nestjs/common'
import { InterpreterModule } from '@/features/interpreter/interpreter.module'
import { HistoryRepository } from './history.repository'
import { TranslateController } from './translate.controller'
import { TranslateService } from './translate.service'

@Module({
  imports: [InterpreterModule],
  controllers: [TranslateController],
  providers: [TranslateService, HistoryRepository],
  exports: [TranslateService],
})
export class TranslateModule {}
