<resources>
    <string name="app_name">Tamarack</string>
</resources>
