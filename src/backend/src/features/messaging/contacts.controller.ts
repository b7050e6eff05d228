import { type ContactList, contactListSchema, friendRequestSchema } from '@hearleaf/contracts'
import { Body, Controller, Delete, Get, Post } from '@nestjs/common'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { ContactsService } from './contacts.service'
import { FriendId } from './friend-id'

@Controller('contacts')
@Access('user')
export class ContactsController {
  constructor(private readonly contacts: ContactsService) {}

  @Get()
  @Gives(contactListSchema)
  list(@UserId() userId: string): Promise<ContactList> {
    return this.contacts.list(userId)
  }

  @Post()
  @Gives(contactListSchema)
  request(
    @UserId() userId: string,
    @Body({ schema: friendRequestSchema }) { username }: { username: string }
  ): Promise<ContactList> {
    return this.contacts.request(userId, username)
  }

  @Post(':friendId/accept')
  @Gives(contactListSchema)
  accept(@UserId() userId: string, @FriendId() friendId: string): Promise<ContactList> {
    return this.contacts.accept(userId, friendId)
  }

  @Post(':friendId/block')
  @Gives(contactListSchema)
  block(@UserId() userId: string, @FriendId() friendId: string): Promise<ContactList> {
    return this.contacts.block(userId, friendId)
  }

  @Delete(':friendId')
  @Gives(contactListSchema)
  remove(@UserId() userId: string, @FriendId() friendId: string): Promise<ContactList> {
    return this.contacts.remove(userId, friendId)
  }
}
