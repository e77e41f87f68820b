<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <!-- Visible until React Native draws LaunchScreen, which looks the same. -->
    <item name="android:windowBackground">@drawable/splash</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_logo</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/splash_background</item>
  </style>
</resources>
