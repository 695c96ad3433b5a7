<resources>
  <string name="app_name">Foldout</string>
</resources>
