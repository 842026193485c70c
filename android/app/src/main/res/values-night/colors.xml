<resources>
  <color name="splashscreen_background">#101214</color>
  <color name="colorPrimary">#5FE8DA</color>
</resources>
