import {
  type Consent,
  consentSchema,
  type MyVoice,
  myVoiceSchema,
  type SpeakRequest,
  speakRequestSchema,
  VOICE_LIMITS,
  type VoicePrompt,
  voicePromptSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Delete, Get, Post, Put, Req, Res } from '@nestjs/common'
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger'
import type { Request, Response } from 'express'
import { readClip, TakesClip } from '@/features/interpreter/spoken-clip'
import { Access, UserId } from '@/http/access'
import { BYTES, Gives } from '@/http/gives'
import { MyVoiceService } from './my-voice.service'
import { VoicesService } from './voices.service'

@Controller()
@Access('user')
export class VoicesController {
  constructor(
    private readonly myVoice: MyVoiceService,
    private readonly voices: VoicesService
  ) {}

  @Post('voices/speech')
  @ApiProduces('audio/wav')
  @ApiOkResponse(BYTES)
  async speak(
    @UserId() userId: string,
    @Body({ schema: speakRequestSchema }) request: SpeakRequest,
    @Res() response: Response
  ): Promise<void> {
    const caller = new AbortController()
    response.once('close', () => caller.abort())
    const wav = await this.voices.speak(userId, request, caller.signal)
    response.status(200).type('audio/wav').send(wav)
  }

  @Get('me/voice')
  @Gives(myVoiceSchema)
  status(@UserId() userId: string): Promise<MyVoice> {
    return this.myVoice.status(userId)
  }

  @Post('me/voice/prompt')
  @Gives(voicePromptSchema)
  prompt(
    @UserId() userId: string,
    @Body({ schema: consentSchema }) consent: Consent
  ): Promise<VoicePrompt> {
    return this.myVoice.prompt(userId, consent)
  }

  @Put('me/voice')
  @TakesClip()
  @Gives(myVoiceSchema)
  async record(@UserId() userId: string, @Req() request: Request): Promise<MyVoice> {
    const samples = await readClip(request, VOICE_LIMITS.readingMs, 'voice_reading_too_long')
    return this.myVoice.record(userId, samples)
  }

  @Delete('me/voice')
  @Gives()
  remove(@UserId() userId: string): Promise<void> {
    return this.myVoice.remove(userId)
  }
}
