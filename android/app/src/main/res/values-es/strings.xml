<resources>
    <string name="shortcut_today_short">Hoy</string>
    <string name="shortcut_today_long">¿Qué como hoy?</string>
</resources>
