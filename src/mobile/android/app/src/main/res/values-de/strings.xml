<resources>
  <string name="channel_recording">Laufende Aufnahme</string>
  <string name="channel_interrupted">Aufnahme unterbrochen</string>
  <string name="channel_uploads">Uploads</string>
</resources>
