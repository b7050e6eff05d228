<resources>
  <color name="brand">#0B6B58</color>
  <color name="accent">@color/brand</color>
  <color name="page">#FFFFFF</color>
</resources>
