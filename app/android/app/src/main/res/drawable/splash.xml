<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand_background" />
    <!-- The size of the icon in the system splash screen of Android 12. -->
    <item
        android:width="160dp"
        android:height="160dp"
        android:drawable="@drawable/logo_round"
        android:gravity="center" />
</layer-list>
