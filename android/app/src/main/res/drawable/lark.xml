<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#F6B234"
            android:pathData="M14 9C21 16 35 16 36.4 25C37.2 31 30 39 20 42.4C27 37 26.6 32.4 23 27.5C19 22.2 14.8 17.5 14 9Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M7 47C22 46.5 33.5 40.5 39.2 30C41 26.6 41.6 24.2 39.5 19.6C42.5 21.8 44.6 22.1 47 22.3C49.6 22.5 51.4 23.6 52.4 25.2L57.5 26.2L52.6 29C51 42 39 50.6 25 50C20.5 50.6 16.5 52.3 13 54.5C14.2 52.3 15.8 50.5 17.8 49.2C14 48.8 10.5 48 7 47Z" />
        <path
            android:fillColor="#0B6E69"
            android:pathData="M46.6 26.6a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0 -2.4 0Z" />
    </group>
</vector>
