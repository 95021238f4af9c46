<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Theme.Duskstride" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/accent_text</item>
    <item name="colorPrimary">@color/background</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
  </style>

  <style name="Theme.Duskstride.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
  </style>
</resources>
