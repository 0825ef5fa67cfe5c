<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#F2F2F6</color>
  <color name="brand">#0B0A63</color>
  <color name="primary">#0B0A63</color>
  <color name="surface">#FFFFFF</color>
  <color name="surface_variant">#E7E7EF</color>
  <color name="text">#1B1A38</color>
  <color name="text_secondary">#5E5D7A</color>
  <color name="widget_marker_outline">#331B1A38</color>
</resources>
