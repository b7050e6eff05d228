export const LIMITS = {
  noteMs: 12 * 60 * 60 * 1000,
  chunkBytes: 2 * 1024 ** 2,
  importBytes: 1024 ** 3,
  freeAudioBytes: 20 * 1024 ** 3,
  textCodePoints: 5000,
  titleCodePoints: 200,
  shareViewers: 500,
  shareMs: 12 * 60 * 60 * 1000,
  broadcastListeners: 200,
  partySpeakers: 12,
  jsonBodyBytes: 256 * 1024,
  socketFrameBytes: 256 * 1024,
} as const
