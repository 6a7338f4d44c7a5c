<resources>
    <color name="background">#0B1220</color>
    <color name="primary">#6EE79A</color>
</resources>
