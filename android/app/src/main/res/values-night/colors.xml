<resources>
    <color name="background">#0D1316</color>
    <color name="accent">#40E0D0</color>
</resources>
