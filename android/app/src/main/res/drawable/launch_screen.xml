<!-- Visible until React draws src/screens/startup/LaunchScreen.tsx, which has the same layout. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/screen" />
    <item android:drawable="@drawable/launch_logo" android:gravity="center" />
</layer-list>
