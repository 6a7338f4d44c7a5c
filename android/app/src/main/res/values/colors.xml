<resources>
    <color name="background">#F7FAF8</color>
    <color name="primary">#047857</color>
</resources>
