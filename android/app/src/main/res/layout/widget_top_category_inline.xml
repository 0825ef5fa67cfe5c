<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/widget_row"
  style="@style/WidgetRow">

  <ImageView
    android:id="@+id/widget_marker"
    style="@style/WidgetMarker"
    android:layout_height="14dp" />

  <TextView
    android:id="@+id/widget_category_name"
    style="@style/WidgetCategoryName"
    android:layout_weight="0" />

  <TextView
    android:id="@+id/widget_percent"
    style="@style/WidgetPercent" />

  <TextView
    android:id="@+id/widget_card_name"
    style="@style/WidgetCaption"
    android:layout_width="0dp"
    android:layout_weight="1" />
</LinearLayout>
