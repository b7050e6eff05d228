<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="56"
  android:viewportHeight="56">
  <group android:translateX="16.5" android:translateY="16.5">
    <path
      android:pathData="@string/leaf_path"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
