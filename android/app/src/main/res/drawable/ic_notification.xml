<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="54"
  android:viewportHeight="54">
  <group android:translateX="-9" android:translateY="-9">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M40.5 11.5A15.5 15.5 0 1 0 52.5 33.5A12.6 12.6 0 0 1 40.5 11.5Z" />
    <path
      android:pathData="M34.5 40.5L29.5 50.5L19 53L20 57M39 40.5L48 47.5L46.5 58.5H51"
      android:strokeWidth="4.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>
