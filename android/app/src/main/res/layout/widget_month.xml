<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/WidgetPanel">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="horizontal">

    <TextView
      android:id="@+id/widget_month_name"
      style="@style/WidgetMonthName"
      android:text="@string/app_name" />

    <TextView
      android:id="@+id/widget_notice"
      style="@style/WidgetCaption"
      android:layout_width="0dp"
      android:layout_marginStart="8dp"
      android:layout_weight="1"
      android:gravity="end" />
  </LinearLayout>

  <LinearLayout
    android:id="@+id/widget_rows"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical" />
</LinearLayout>
