<!-- The same values as src/theme/colors.ts. -->
<resources>
  <color name="accent">#75550C</color>
  <color name="launcher_background">#E0B354</color>
  <color name="splash_background">#0B1220</color>
</resources>
