<resources>
  <string name="channel_recording">Enregistrement en cours</string>
  <string name="channel_interrupted">Enregistrement interrompu</string>
  <string name="channel_uploads">Envois</string>
</resources>
