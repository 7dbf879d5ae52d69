<resources>
    <string name="app_name">Riffleaf</string>
</resources>
