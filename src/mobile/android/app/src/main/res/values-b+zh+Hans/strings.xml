<resources>
  <string name="channel_recording">正在录音</string>
  <string name="channel_interrupted">录音已中断</string>
  <string name="channel_uploads">上传</string>
</resources>
