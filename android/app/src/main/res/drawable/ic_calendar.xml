<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportHeight="24"
  android:viewportWidth="24">
  <path
    android:pathData="M6,5 H18 Q20,5 20,7 V19 Q20,21 18,21 H6 Q4,21 4,19 V7 Q4,5 6,5 Z M8,3 V5 M16,3 V5"
    android:strokeColor="@color/primary"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
  <path
    android:fillColor="@color/primary"
    android:pathData="M4,6 H20 V10 H4 Z" />
</vector>
