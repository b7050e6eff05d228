<resources>
  <string name="channel_recording">Grabación en curso</string>
  <string name="channel_interrupted">Grabación interrumpida</string>
  <string name="channel_uploads">Subidas</string>
</resources>
