<resources>
  <string name="channel_recording">Gravação em andamento</string>
  <string name="channel_interrupted">Gravação interrompida</string>
  <string name="channel_uploads">Envios</string>
</resources>
