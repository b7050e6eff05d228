<resources>
  <string name="channel_recording">Идёт запись</string>
  <string name="channel_interrupted">Запись прервана</string>
</resources>
