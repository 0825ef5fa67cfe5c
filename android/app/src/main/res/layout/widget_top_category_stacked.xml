<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/widget_row"
  style="@style/WidgetRow">

  <ImageView
    android:id="@+id/widget_marker"
    style="@style/WidgetMarker" />

  <LinearLayout
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:orientation="vertical">

    <LinearLayout
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:orientation="horizontal">

      <TextView
        android:id="@+id/widget_category_name"
        style="@style/WidgetCategoryName" />

      <TextView
        android:id="@+id/widget_percent"
        style="@style/WidgetPercent" />
    </LinearLayout>

    <TextView
      android:id="@+id/widget_card_name"
      style="@style/WidgetCaption" />
  </LinearLayout>
</LinearLayout>
