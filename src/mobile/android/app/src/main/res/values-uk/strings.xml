<resources>
  <string name="channel_recording">Триває запис</string>
  <string name="channel_interrupted">Запис перервано</string>
  <string name="channel_uploads">Надсилання записів</string>
</resources>
