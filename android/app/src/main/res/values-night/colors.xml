<resources>
  <color name="accent">#F0CB7E</color>
</resources>
