import { Module } from '@nestjs/common'
import { NoteHooks } from './note-hooks'
import { NoteMediaService } from './note-media.service'
import { NoteRecords } from './note-records'
import { NoteSignals } from './note-signals'
import { NotesController } from './notes.controller'
import { NotesRepository } from './notes.repository'
import { NotesService } from './notes.service'

const services = [NotesService, NoteRecords, NoteMediaService, NoteHooks, NoteSignals]

@Module({
  controllers: [NotesController],
  providers: [...services, NotesRepository],
  exports: services,
})
export class NotesModule {}
