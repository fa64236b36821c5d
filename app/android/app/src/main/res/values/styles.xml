<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- One light theme, whatever the system's setting. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/brand_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <item name="android:statusBarColor">@color/brand_background</item>
        <item name="android:windowLightStatusBar">true</item>
        <item name="android:navigationBarColor">@color/brand_background</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">true</item>
        <!-- When true, React Native makes the navigation bar follow the system's dark mode. -->
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>

        <!-- The window background is the splash until the first screen covers it. -->
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand_background</item>
    </style>
</resources>
