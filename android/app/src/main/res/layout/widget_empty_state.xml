<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/WidgetPanel"
  android:gravity="center"
  android:paddingTop="@dimen/widget_padding_bottom">

  <ImageView
    android:id="@+id/widget_empty_icon"
    android:layout_width="38dp"
    android:layout_height="38dp"
    android:background="@drawable/widget_badge_background"
    android:importantForAccessibility="no"
    android:padding="8dp" />

  <TextView
    android:id="@+id/widget_empty_message"
    style="@style/WidgetText"
    android:layout_marginTop="8dp"
    android:gravity="center"
    android:lineSpacingExtra="2dp"
    android:maxLines="3"
    android:textSize="14sp"
    android:textStyle="bold" />
</LinearLayout>
