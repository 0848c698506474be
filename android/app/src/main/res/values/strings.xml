<resources>
    <string name="app_name">Ingle</string>
</resources>
