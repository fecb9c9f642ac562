<resources>
    <string name="app_name">Journal</string>
</resources>
