<resources>
  <string name="channel_recording">録音中</string>
  <string name="channel_interrupted">録音の中断</string>
  <string name="channel_uploads">アップロード</string>
</resources>
