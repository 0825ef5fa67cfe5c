<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/widget_chip_overflow"
  style="@style/WidgetCaption" />
