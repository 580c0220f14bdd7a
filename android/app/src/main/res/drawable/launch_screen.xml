<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="22.5dp" />
        </shape>
    </item>
    <item android:width="162dp" android:height="162dp" android:gravity="center" android:drawable="@drawable/lark" />
</layer-list>
