<resources>
  <color name="app_background">#0E1417</color>
  <color name="app_primary">#63CFD6</color>
</resources>
