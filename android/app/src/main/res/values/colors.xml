<resources>
    <color name="background">#F6F4EE</color>
    <color name="accent">#00707A</color>
    <color name="launcher_background">#F6F4EE</color>
</resources>
