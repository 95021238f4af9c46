<resources>
  <string name="app_name" translatable="false">Duskstride</string>
</resources>
