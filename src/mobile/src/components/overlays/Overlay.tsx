import { type ReactNode, useId, useLayoutEffect } from 'react'
import { useOverlays } from './overlays'

type Props = { title: string; onClose(): void; children: ReactNode }

/** Draws its children in `OverlayHost`, where they see the app's contexts and not the screen's. */
export function Overlay({ title, onClose, children }: Props): null {
  const overlays = useOverlays()
  const id = useId()
  useLayoutEffect(() => overlays.put({ id, title, content: children, onClose }))
  useLayoutEffect(() => () => overlays.remove(id), [overlays, id])
  return null
}
