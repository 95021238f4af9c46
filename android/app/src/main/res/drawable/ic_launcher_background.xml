<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M0 0H108V108H0Z">
    <aapt:attr name="android:fillColor">
      <gradient android:endX="0" android:endY="90" android:startX="0" android:startY="18" android:type="linear">
        <item android:color="#0B1533" android:offset="0" />
        <item android:color="#23388F" android:offset="0.5" />
        <item android:color="#B8507A" android:offset="0.84" />
        <item android:color="#F2A93B" android:offset="1" />
      </gradient>
    </aapt:attr>
  </path>
</vector>
