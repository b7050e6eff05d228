<resources>
  <string name="app_name" translatable="false">Hearleaf</string>
  <string name="channel_recording">Recording in progress</string>
  <string name="channel_interrupted">Recording interrupted</string>
  <string name="channel_uploads">Uploads</string>
</resources>
