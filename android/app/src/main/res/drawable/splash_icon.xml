<!-- The inset keeps the logo inside the 192 dp circle to which the system splash screen clips it. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="1%" />
