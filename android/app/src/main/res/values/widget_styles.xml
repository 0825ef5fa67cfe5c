<?xml version="1.0" encoding="utf-8"?>
<!-- Launchers cannot load an app's fonts, so widgets use the system's. -->
<resources>
  <style name="WidgetPanel">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:background">@drawable/widget_background</item>
    <item name="android:orientation">vertical</item>
    <item name="android:paddingBottom">@dimen/widget_padding_bottom</item>
    <item name="android:paddingEnd">@dimen/widget_padding_horizontal</item>
    <item name="android:paddingStart">@dimen/widget_padding_horizontal</item>
    <item name="android:paddingTop">@dimen/widget_padding_top</item>
  </style>

  <style name="WidgetRow">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:layout_weight">1</item>
    <item name="android:baselineAligned">false</item>
    <item name="android:gravity">center_vertical</item>
    <item name="android:orientation">horizontal</item>
    <item name="android:paddingBottom">@dimen/widget_row_padding_vertical</item>
    <item name="android:paddingTop">@dimen/widget_row_padding_vertical</item>
  </style>

  <!-- The outline keeps a card colour visible when it is close to the surface colour. -->
  <style name="WidgetMarker">
    <item name="android:layout_width">@dimen/widget_marker_width</item>
    <item name="android:layout_height">24dp</item>
    <item name="android:layout_marginEnd">@dimen/widget_marker_gap</item>
    <item name="android:foreground">@drawable/widget_marker_outline</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:scaleType">fitXY</item>
    <item name="android:src">@drawable/widget_marker</item>
  </style>

  <style name="WidgetChipLine">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:baselineAligned">false</item>
    <item name="android:gravity">center_vertical</item>
    <item name="android:orientation">horizontal</item>
    <item name="android:paddingBottom">@dimen/widget_chip_line_padding_vertical</item>
    <item name="android:paddingTop">@dimen/widget_chip_line_padding_vertical</item>
  </style>

  <!-- Inside a wrap_content parent, a weight only shrinks a view that overflows. -->
  <style name="WidgetChip">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:layout_marginEnd">@dimen/widget_chip_gap</item>
    <item name="android:layout_weight">1</item>
    <item name="android:background">@drawable/widget_chip_background</item>
    <item name="android:orientation">horizontal</item>
    <item name="android:paddingBottom">@dimen/widget_chip_padding_vertical</item>
    <item name="android:paddingEnd">@dimen/widget_chip_padding_horizontal</item>
    <item name="android:paddingStart">@dimen/widget_chip_padding_horizontal</item>
    <item name="android:paddingTop">@dimen/widget_chip_padding_vertical</item>
  </style>

  <style name="WidgetText">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:ellipsize">end</item>
    <item name="android:fontFamily">sans-serif</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/text</item>
    <item name="android:textSize">@dimen/widget_body_text_size</item>
  </style>

  <style name="WidgetCaption" parent="@style/WidgetText">
    <item name="android:textColor">@color/text_secondary</item>
    <item name="android:textSize">@dimen/widget_caption_text_size</item>
  </style>

  <style name="WidgetMonthName" parent="@style/WidgetCaption">
    <item name="android:layout_marginBottom">@dimen/widget_header_gap</item>
    <item name="android:letterSpacing">0.06</item>
    <item name="android:textAllCaps">true</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="WidgetCardName" parent="@style/WidgetText">
    <item name="android:paddingEnd">@dimen/widget_card_name_gap</item>
    <item name="android:textSize">@dimen/widget_card_name_text_size</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="WidgetPreviewCardName" parent="@style/WidgetCardName">
    <item name="android:layout_width">84dp</item>
  </style>

  <!-- The weight truncates the name rather than the percent after it. -->
  <style name="WidgetCategoryName" parent="@style/WidgetText">
    <item name="android:layout_weight">1</item>
    <item name="android:fontFamily">sans-serif-medium</item>
  </style>

  <style name="WidgetPercent" parent="@style/WidgetText">
    <item name="android:layout_marginStart">@dimen/widget_text_gap</item>
    <item name="android:textColor">@color/primary</item>
    <item name="android:textStyle">bold</item>
  </style>
</resources>
