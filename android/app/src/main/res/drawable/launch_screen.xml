<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/navy" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/lime" />
            <corners android:radius="24dp" />
        </shape>
    </item>
    <item
        android:width="160dp"
        android:height="160dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
