<resources>
  <string name="channel_recording">Registrazione in corso</string>
  <string name="channel_interrupted">Registrazione interrotta</string>
</resources>
