<resources>
  <color name="background">#121212</color>
  <color name="accent_text">#4DA3FF</color>
</resources>
