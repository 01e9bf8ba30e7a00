<resources>
    <string name="app_name">Tillgrove</string>
</resources>
