<resources>
  <string name="channel_recording">Registrazione in corso</string>
  <string name="channel_interrupted">Registrazione interrotta</string>
  <string name="channel_uploads">Caricamenti</string>
</resources>
