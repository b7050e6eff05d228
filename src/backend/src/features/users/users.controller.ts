import {
  preferenceChangesSchema,
  type Preferences,
  type User,
  userSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Patch } from '@nestjs/common'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { UsersService } from './users.service'

@Controller('me')
@Access('user')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @Gives(userSchema)
  get(@UserId() userId: string): Promise<User> {
    return this.users.get(userId)
  }

  @Patch()
  @Gives(userSchema)
  change(
    @UserId() userId: string,
    @Body({ schema: preferenceChangesSchema }) changes: Partial<Preferences>
  ): Promise<User> {
    return this.users.changePreferences(userId, changes)
  }
}
