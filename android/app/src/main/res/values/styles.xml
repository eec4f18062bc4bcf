<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The launch screen. Android 12 and later draw the app icon on this color. -->
        <item name="android:windowBackground">@color/background</item>
    </style>
</resources>
