<resources>
  <string name="channel_recording">Идёт запись</string>
  <string name="channel_interrupted">Запись прервана</string>
  <string name="channel_uploads">Отправка записей</string>
</resources>
