import {
  type Capabilities,
  capabilitiesSchema,
  type Health,
  healthSchema,
} from '@hearleaf/contracts'
import { Controller, Get } from '@nestjs/common'
import { Access } from '@/http/access'
import { Gives } from '@/http/gives'
import { StatusService } from './status.service'

@Controller()
@Access('public')
export class StatusController {
  constructor(private readonly status: StatusService) {}

  @Get('health')
  @Gives(healthSchema)
  health(): Promise<Health> {
    return this.status.health()
  }

  @Get('capabilities')
  @Gives(capabilitiesSchema)
  capabilities(): Capabilities {
    return this.status.capabilities()
  }

  /** The phone's reachability probe. A Wi-Fi login page does not answer 204. */
  @Get('ping')
  @Gives()
  ping(): void {}
}
