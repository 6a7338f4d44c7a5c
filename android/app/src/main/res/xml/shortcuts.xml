<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:enabled="true"
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="today"
        android:shortcutLongLabel="@string/shortcut_today_long"
        android:shortcutShortLabel="@string/shortcut_today_short">
        <!-- React Native's Linking ignores actions other than VIEW. -->
        <intent
            android:action="android.intent.action.VIEW"
            android:data="gramwise://today"
            android:targetClass="app.gramwise.MainActivity"
            android:targetPackage="app.gramwise" />
    </shortcut>
</shortcuts>
