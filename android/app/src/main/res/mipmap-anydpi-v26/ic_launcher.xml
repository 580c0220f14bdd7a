<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/lark" />
    <monochrome android:drawable="@drawable/lark" />
</adaptive-icon>
