<resources>
    <string name="app_name">EV Cost Tracker</string>
</resources>
