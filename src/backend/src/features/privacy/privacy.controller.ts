import { pipeline } from 'node:stream/promises'
import { type IdentityProof, identityProofSchema } from '@hearleaf/contracts'
import { Body, Controller, Delete, Get, Res } from '@nestjs/common'
import type { Response } from 'express'
import { Log } from '@/config/log'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { DeletionService } from './deletion.service'
import { ExportService } from './export.service'

@Controller('me')
@Access('user')
export class PrivacyController {
  constructor(
    private readonly exporter: ExportService,
    private readonly deletion: DeletionService,
    private readonly log: Log
  ) {}

  /** A failure breaks the connection, so that half an archive never passes for a whole one. */
  @Get('export')
  async export(@UserId() userId: string, @Res() response: Response): Promise<void> {
    response.attachment('hearleaf.zip').set('Cache-Control', 'no-store')
    await pipeline(this.exporter.archiveOf(userId), response).catch((err: unknown) => {
      this.log.warn({ err }, 'An export was broken off')
    })
  }

  @Delete()
  @Gives()
  remove(
    @UserId() userId: string,
    @Body({ schema: identityProofSchema }) proof: IdentityProof
  ): Promise<void> {
    return this.deletion.deleteAccount(userId, proof)
  }
}
