<resources>
  <string name="channel_recording">रिकॉर्डिंग जारी है</string>
  <string name="channel_interrupted">रिकॉर्डिंग बाधित हुई</string>
  <string name="channel_uploads">अपलोड</string>
</resources>
