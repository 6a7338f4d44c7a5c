<resources>
    <string name="app_name" translatable="false">Gramwise</string>
    <string name="shortcut_today_short">Today</string>
    <string name="shortcut_today_long">What am I eating today?</string>
</resources>
