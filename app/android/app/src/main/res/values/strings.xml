<resources>
    <string name="app_name">Quadlet</string>
</resources>
