<?xml version="1.0" encoding="utf-8"?>
<!-- The widget's styles and WidgetMetrics.kt both read these. -->
<resources>
  <dimen name="widget_corner_radius">20dp</dimen>
  <dimen name="widget_padding_top">14dp</dimen>
  <dimen name="widget_padding_bottom">8dp</dimen>
  <dimen name="widget_padding_horizontal">14dp</dimen>
  <dimen name="widget_header_gap">4dp</dimen>

  <dimen name="widget_row_padding_vertical">3dp</dimen>
  <dimen name="widget_marker_width">5dp</dimen>
  <dimen name="widget_marker_gap">7dp</dimen>
  <dimen name="widget_card_name_gap">8dp</dimen>
  <dimen name="widget_text_gap">4dp</dimen>

  <dimen name="widget_chip_gap">5dp</dimen>
  <dimen name="widget_chip_padding_horizontal">8dp</dimen>
  <dimen name="widget_chip_padding_vertical">4dp</dimen>
  <dimen name="widget_chip_line_padding_vertical">1.5dp</dimen>

  <dimen name="widget_caption_text_size">11sp</dimen>
  <dimen name="widget_body_text_size">12sp</dimen>
  <dimen name="widget_card_name_text_size">13sp</dimen>
</resources>
