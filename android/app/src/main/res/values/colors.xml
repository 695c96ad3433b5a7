<resources>
  <color name="app_background">#F5F7F8</color>
  <color name="app_primary">#0A6B74</color>
  <color name="launcher_background">#0A6B74</color>
</resources>
