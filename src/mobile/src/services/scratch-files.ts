import { newId } from './new-id'
import type { Services } from './types'

const FOLDER = 'scratch'

/** For audio that is needed only for a moment. Its maker removes it. */
export async function newScratchPath(
  { files, system }: Pick<Services, 'files' | 'system'>,
  extension: string
): Promise<string> {
  await files.makeFolder(FOLDER)
  return `${FOLDER}/${newId(system)}.${extension}`
}

/** Removes what a killed app has left behind. */
export const clearScratch = ({ files }: Services): Promise<void> => files.remove(FOLDER)
