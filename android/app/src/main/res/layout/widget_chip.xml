<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetChip">

  <TextView
    android:id="@+id/widget_category_name"
    style="@style/WidgetCategoryName" />

  <TextView
    android:id="@+id/widget_percent"
    style="@style/WidgetPercent" />
</LinearLayout>
