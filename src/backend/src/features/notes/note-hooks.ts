import type { Draft, Note, Segment } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'

type Occasions = {
  /** There may be audio to transcribe. It runs for every live frame too. */
  work: [note: Note]
  segments: [note: Note, segments: Segment[]]
  /** A phrase has ended. Only this one runs outside a transaction. */
  draft: [note: Note, draft: Draft]
  /** `before` is null for a new note. */
  settings: [note: Note, before: Note | null]
  /** Clear, or "Transcribe again": whatever was made from the text is void. */
  reset: [note: Note]
  delete: [note: Note]
}

type Hook<Name extends keyof Occasions> = (...details: Occasions[Name]) => unknown

/** Lets the features that build on notes act inside the transaction that changes one, under its lock. */
@Injectable()
export class NoteHooks {
  private readonly hooks: { [Name in keyof Occasions]: Hook<Name>[] } = {
    work: [],
    segments: [],
    draft: [],
    settings: [],
    reset: [],
    delete: [],
  }

  on<Name extends keyof Occasions>(name: Name, hook: Hook<Name>): void {
    this.hooks[name].push(hook)
  }

  async run<Name extends keyof Occasions>(name: Name, ...details: Occasions[Name]): Promise<void> {
    for (const hook of this.hooks[name]) await hook(...details)
  }
}
