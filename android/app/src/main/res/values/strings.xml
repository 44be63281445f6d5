<resources>
    <string name="app_name">EvCostTracker</string>
</resources>
