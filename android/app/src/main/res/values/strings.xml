<resources>
    <string name="app_name">Gramwise</string>
</resources>
