import { text } from 'node:stream/consumers'
import {
  LIMITS,
  type ProviderPage,
  providerPageSchema,
  type ProviderSignedIn,
  providerSignedInSchema,
  type ProviderSignIn,
  providerSignInSchema,
  type ProviderStart,
  providerStartSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, HttpStatus, Post, Redirect, Req } from '@nestjs/common'
import type { Request } from 'express'
import { Access } from '@/http/access'
import { Gives } from '@/http/gives'
import { Network } from '@/http/network'
import { readUpload } from '@/media/upload'
import { IdentitiesService } from './identities.service'
import { ProviderVisitsService } from './provider-visits.service'

@Controller('auth/providers')
@Access('public')
export class ProvidersController {
  constructor(
    private readonly visits: ProviderVisitsService,
    private readonly identities: IdentitiesService
  ) {}

  @Post('start')
  @Gives(providerPageSchema)
  start(
    @Body({ schema: providerStartSchema }) body: ProviderStart,
    @Network() address: string
  ): Promise<ProviderPage> {
    return this.visits.start(body, address)
  }

  @Get('callback')
  @Redirect('', HttpStatus.SEE_OTHER)
  async callback(@Req() request: Request): Promise<{ url: string }> {
    return { url: await this.visits.finish(request.url.slice(request.path.length)) }
  }

  @Post('callback')
  @Redirect('', HttpStatus.SEE_OTHER)
  async postedCallback(@Req() request: Request): Promise<{ url: string }> {
    const form = await text(readUpload(request, LIMITS.jsonBodyBytes, 'too_large'))
    return { url: await this.visits.finish(form) }
  }

  @Post('sign-in')
  @Gives(providerSignedInSchema)
  signIn(@Body({ schema: providerSignInSchema }) body: ProviderSignIn): Promise<ProviderSignedIn> {
    return this.identities.signIn(body)
  }
}
