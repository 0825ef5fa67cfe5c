<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportHeight="24"
  android:viewportWidth="24">
  <path
    android:pathData="M12,18 H5 Q3,18 3,16 V7 Q3,5 5,5 H19 Q21,5 21,7 V11 M19,15 V21 M16,18 H22"
    android:strokeColor="@color/primary"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
  <path
    android:fillColor="@color/primary"
    android:pathData="M3,8 H21 V11 H3 Z" />
</vector>
