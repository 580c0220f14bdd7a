<resources>
    <string name="app_name">Scenelark</string>
</resources>
