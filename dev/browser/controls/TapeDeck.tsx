import { clockTime, samplesToMs } from '@hearleaf/contracts'
import { type ReactNode, useState } from 'react'
import { useStore } from 'zustand'
import { pickMediaFile } from '../pick-media-file'
import type { Controls } from './controls'

const SAMPLES = import.meta.glob<string>('../../samples/*.{flac,m4a,mp3,ogg,opus,wav}', {
  eager: true,
  query: '?url',
  import: 'default',
})
const SPEEDS = [1, 4, 16]

export function TapeDeck({ controls }: { controls: Controls }): ReactNode {
  const { tape, tapeSpeed } = useStore(controls.store)
  const [unreadable, setUnreadable] = useState<string | null>(null)

  function load(name: string, url: string): void {
    setUnreadable(null)
    controls.loadTape(name, url).catch(() => setUnreadable(name))
  }

  async function loadOwnFile(): Promise<void> {
    const file = await pickMediaFile()
    if (file) load(file.name, URL.createObjectURL(file))
  }

  return (
    <section>
      <h2>What the microphone hears</h2>
      <div className="choices">
        <button
          className="choice"
          aria-pressed={!tape}
          onClick={() => controls.set({ tape: null })}
        >
          You
        </button>
        {Object.entries(SAMPLES).map(([path, url]) => {
          const name = path.replace(/^.*\/|\.\w+$/g, '')
          return (
            <button
              key={path}
              className="choice"
              aria-pressed={tape?.name === name}
              onClick={() => load(name, url)}
            >
              {name}
            </button>
          )
        })}
        <button className="choice" onClick={loadOwnFile}>
          A file of yours…
        </button>
      </div>
      {unreadable && <p role="alert">The browser can’t read {unreadable} as audio.</p>}
      {tape && (
        <>
          <p>
            {tape.name} runs while the app records: {clockTime(samplesToMs(tape.heard))} of{' '}
            {clockTime(samplesToMs(tape.samples.length))}.
          </p>
          <progress aria-label="Heard so far" value={tape.heard} max={tape.samples.length} />
          <div className="choices">
            {SPEEDS.map((speed) => (
              <button
                key={speed}
                className="choice"
                aria-pressed={speed === tapeSpeed}
                onClick={() => controls.set({ tapeSpeed: speed })}
              >
                {speed}× speed
              </button>
            ))}
          </div>
        </>
      )}
    </section>
  )
}
