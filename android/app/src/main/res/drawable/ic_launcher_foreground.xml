<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="34.8"
        android:translateY="26.6">
        <path
            android:fillColor="@color/text"
            android:pathData="M22.3 1.9a2.2 2.2 0 0 1 3.4 0C33 10.500 48 25 48 39.500a24 24 0 0 1-48 0C0 25 15 10.500 22.300 1.900Z" />
        <path
            android:fillColor="@color/accent"
            android:pathData="M19 28.500a5.200 4.600 0 0 0 10 0l4.600 1.500 5 6.600-4.300 3.200-2.500-2.700V51H16.200V37.100l-2.500 2.700-4.300-3.200 5-6.600Z"
            android:strokeColor="@color/accent"
            android:strokeLineJoin="round"
            android:strokeWidth="1.6" />
    </group>
</vector>
