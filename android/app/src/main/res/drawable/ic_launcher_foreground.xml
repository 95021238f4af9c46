<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="18" android:translateY="18">
    <path
      android:fillColor="#FFF4DC"
      android:pathData="M40.5 11.5A15.5 15.5 0 1 0 52.5 33.5A12.6 12.6 0 0 1 40.5 11.5Z" />
    <path
      android:pathData="M34.5 40.5L29.5 50.5L19 53L20 57M39 40.5L48 47.5L46.5 58.5H51"
      android:strokeWidth="4"
      android:strokeColor="#FFF4DC"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>
