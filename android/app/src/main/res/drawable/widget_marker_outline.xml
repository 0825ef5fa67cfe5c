<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <stroke android:width="0.5dp" android:color="@color/widget_marker_outline" />
  <corners android:radius="@dimen/widget_marker_width" />
</shape>
