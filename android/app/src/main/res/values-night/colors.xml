<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#0C0B20</color>
  <color name="primary">#C7FF70</color>
  <color name="surface">#1A1936</color>
  <color name="surface_variant">#282748</color>
  <color name="text">#F4F4FB</color>
  <color name="text_secondary">#A9A7C9</color>
  <color name="widget_marker_outline">#66F4F4FB</color>
</resources>
