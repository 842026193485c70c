<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#40E0D0</color>
  <color name="colorPrimary">#007474</color>
</resources>
