<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen">
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    <item name="windowSplashScreenBackground">@color/brand</item>
    <item name="android:windowLightStatusBar">false</item>
  </style>
</resources>
