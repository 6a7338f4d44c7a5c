<resources>
    <string name="shortcut_today_short">Aujourd’hui</string>
    <string name="shortcut_today_long">Mes repas du jour</string>
</resources>
