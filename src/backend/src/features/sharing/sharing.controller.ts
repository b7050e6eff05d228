import {
  shareLookupSchema,
  type ShareSession,
  shareSessionSchema,
  shareTokenSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Delete, Get, Post } from '@nestjs/common'
import { NoteId } from '@/features/notes/note-id'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { Network } from '@/http/network'
import { SharingService } from './sharing.service'

@Controller()
@Access('user')
export class SharingController {
  constructor(private readonly sharing: SharingService) {}

  @Post('notes/:id/share')
  @Gives(shareSessionSchema)
  start(@UserId() userId: string, @NoteId() id: string): Promise<ShareSession> {
    return this.sharing.start({ userId, id })
  }

  @Get('notes/:id/share')
  @Gives(shareSessionSchema)
  get(@UserId() userId: string, @NoteId() id: string): Promise<ShareSession> {
    return this.sharing.get({ userId, id })
  }

  @Delete('notes/:id/share')
  @Gives()
  stop(@UserId() userId: string, @NoteId() id: string): Promise<void> {
    return this.sharing.stop({ userId, id })
  }

  @Post('shares/lookup')
  @Access('public')
  @Gives(shareTokenSchema)
  async lookUp(
    @Body({ schema: shareLookupSchema }) { code }: { code: string },
    @Network() address: string
  ): Promise<{ token: string }> {
    return { token: await this.sharing.tokenFor(code, address) }
  }
}
