import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import logins from '../../logins.json'
import type { Conditions, Controls, ControlsState } from './controls'
import { TapeDeck } from './TapeDeck'

const CONDITIONS: [keyof Conditions, string][] = [
  ['call', 'Incoming call'],
  ['dictation', 'Keyboard dictation'],
  ['airplane', 'Airplane mode'],
  ['background', 'In the background'],
  ['microphoneDenied', 'Deny microphone'],
  ['diskFull', 'Fill the disk'],
  ['noVoices', 'No device voices'],
]

const CHECKOUTS: [ControlsState['checkout'], string][] = [
  ['paid', 'Grant at once'],
  ['cancelled', 'Cancel'],
  ['refused', 'Refuse'],
  ['pending', 'Leave pending'],
]

export function Panel({ controls }: { controls: Controls }): ReactNode {
  const state = useStore(controls.store)
  const phone = controls.phoneName
  const outputs = state.outputs.filter(({ kind }) => kind !== 'vibrated').reverse()
  return (
    <>
      <h1>Hearleaf in a browser</h1>
      <p>These controls stand in for a phone’s surroundings. They are no part of the app.</p>
      <section>
        <h2>Test logins</h2>
        <div className="choices">
          {logins.map(({ email, password, plan }) => (
            <a
              key={plan}
              className="choice"
              href={`?${new URLSearchParams({ phone, email, password })}`}
            >
              {plan}
            </a>
          ))}
        </div>
        <a href={`?phone=${Number(phone) + 1}`} target="_blank">
          Open another phone
        </a>
      </section>
      <TapeDeck controls={controls} />
      <section>
        <h2>The phone</h2>
        <div className="switches">
          {CONDITIONS.map(([condition, label]) => (
            <label key={condition}>
              <input
                type="checkbox"
                checked={state[condition]}
                onChange={({ target }) => controls.set({ [condition]: target.checked })}
              />
              {label}
            </label>
          ))}
        </div>
      </section>
      <section>
        <h2>Purchases</h2>
        <div className="switches">
          {CHECKOUTS.map(([checkout, label]) => (
            <label key={checkout}>
              <input
                type="radio"
                name="checkout"
                checked={state.checkout === checkout}
                onChange={() => controls.set({ checkout })}
              />
              {label}
            </label>
          ))}
        </div>
      </section>
      <section>
        <h2>Spoken, shared and notified</h2>
        {outputs.length === 0 && <p>Nothing yet.</p>}
        <ol>
          {outputs.map(({ kind, text, detail, url }, index) => (
            <li key={outputs.length - index}>
              <strong>{detail ? `${kind} (${detail})` : kind}: </strong>
              {url ? (
                <a href={url} download={text}>
                  {text}
                </a>
              ) : (
                text
              )}
            </li>
          ))}
        </ol>
      </section>
    </>
  )
}
