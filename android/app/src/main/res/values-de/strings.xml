<resources>
    <string name="shortcut_today_short">Heute</string>
    <string name="shortcut_today_long">Was esse ich heute?</string>
</resources>
