<resources>
    <string name="app_name">Camera Remote</string>
</resources>
