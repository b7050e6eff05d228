<resources>
  <color name="accent">#62D2B5</color>
  <color name="page">#0E1513</color>
</resources>
