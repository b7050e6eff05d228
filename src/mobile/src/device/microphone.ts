import pLimit from 'p-limit'
import { Platform } from 'react-native'
import {
  AudioEncoderAndroidType,
  type AudioSet,
  AudioSourceAndroidType,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound'
import { check, openSettings, PERMISSIONS, request } from 'react-native-permissions'
import type { Microphone } from '@/services/audio'
import NativeAudioSession from './specs/NativeAudioSession'

const IS_ANDROID = Platform.OS === 'android'
const PERMISSION = IS_ANDROID ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE
const TICK_SECONDS = 0.25
const SILENCE_DECIBELS = -160

// MicrophoneWatcher.kt knows our recording by this source and rate. iOS has its settings in patches/.
const ANDROID_SETTINGS: AudioSet = {
  AudioSourceAndroid: AudioSourceAndroidType.MIC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
}

export function createMicrophone(root: string): Microphone & { isRecording(): boolean } {
  const inTurn = pLimit(1)
  let recorder: ReturnType<typeof createSound> | null = null

  async function start(path: string, onLevel: (decibels: number) => void): Promise<void> {
    await stop()
    await NativeAudioSession.prepareRun()
    // A new one for each run, since a media reset on iOS leaves the old one useless.
    recorder = createSound()
    recorder.setSubscriptionDuration(TICK_SECONDS)
    recorder.addRecordBackListener((tick) => onLevel(tick.currentMetering ?? SILENCE_DECIBELS))
    try {
      await recorder.startRecorder(
        `${root}/${path}`,
        IS_ANDROID ? ANDROID_SETTINGS : undefined,
        true
      )
    } catch (error) {
      await stop()
      throw error
    }
  }

  async function stop(): Promise<void> {
    if (!recorder) return
    const stopping = recorder
    recorder = null
    stopping.removeRecordBackListener()
    // Android rejects the stop of a very short run, and ticks on until it is stopped again.
    await stopping.stopRecorder().catch(() => stopping.stopRecorder())
  }

  return {
    format: IS_ANDROID ? 'aac' : 'wav',
    async requestPermission() {
      // A request needs an activity on Android, which a resume in the background may not have.
      if ((await check(PERMISSION)) === 'granted') return 'granted'
      return (await request(PERMISSION)) === 'granted' ? 'granted' : 'denied'
    },
    openSettings: () => openSettings('application'),
    start: (path, onLevel) => inTurn(start, path, onLevel),
    stop: () => inTurn(stop),
    isRecording: () => recorder !== null,
  }
}
