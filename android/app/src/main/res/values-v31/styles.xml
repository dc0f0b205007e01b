<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Android 12 draws its own launch screen, with the launcher icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>
</resources>
