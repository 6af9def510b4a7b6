<resources>
    <string name="app_name">Bayana</string>
</resources>
