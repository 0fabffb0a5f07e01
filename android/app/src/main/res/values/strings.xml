<resources>
    <string name="app_name">Inkloom</string>
</resources>
