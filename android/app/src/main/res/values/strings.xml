<resources>
    <string name="app_name">Gearcall</string>
</resources>
