<resources>
  <string name="channel_recording">التسجيل جارٍ</string>
  <string name="channel_interrupted">انقطع التسجيل</string>
  <string name="channel_uploads">عمليات الرفع</string>
</resources>
