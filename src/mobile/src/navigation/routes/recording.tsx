export type RecordingParams = { Transcribe: undefined }

export const recordingRoutes = <></>
