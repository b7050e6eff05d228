import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native'

const BUNDLES = ['app:///index.android.bundle', 'app:///main.jsbundle']
const ERROR_CLASS = /^[A-Za-z]{0,24}Error$/

// A stack starts with its error's message, and Sentry can mistake a line of that for a frame.
const isInBundle = (frame: StackFrame) => BUNDLES.includes(frame.filename ?? '')

const scrubFrame = (frame: StackFrame): StackFrame => ({
  filename: frame.filename,
  function: frame.function,
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
})

const scrubException = ({ type = '', mechanism, stacktrace }: Exception): Exception => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.filter(isInBundle).map(scrubFrame) },
})

/**
 * Builds a new report from the fields that cannot hold a user's words. Messages are left out too,
 * since libraries quote queries, bodies and addresses in theirs.
 */
export function scrubCrash(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {}

  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  }
}
