<resources>
  <string name="app_name">Tabbas</string>
</resources>
