<resources>
    <string name="app_name">Whichback</string>
</resources>
