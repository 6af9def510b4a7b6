<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Bayana has one light look, whatever the system's theme. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/navy</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>

        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/navy</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    </style>

</resources>
