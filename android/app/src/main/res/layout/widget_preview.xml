<?xml version="1.0" encoding="utf-8"?>
<!-- The widget picker's sample. Before Android 12 it shows drawable/widget_preview instead. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools"
  style="@style/WidgetPanel"
  tools:ignore="HardcodedText,UseAppTint">

  <TextView style="@style/WidgetMonthName" android:text="@string/widget_preview_month" />

  <LinearLayout style="@style/WidgetRow">
    <ImageView style="@style/WidgetMarker" android:tint="#2446C7" />
    <TextView style="@style/WidgetPreviewCardName" android:text="@string/widget_preview_everyday_card" />
    <LinearLayout style="@style/WidgetChipLine">
      <LinearLayout style="@style/WidgetChip">
        <TextView style="@style/WidgetCategoryName" android:text="@string/widget_preview_cafes" />
        <TextView style="@style/WidgetPercent" android:text="7%" />
      </LinearLayout>
      <LinearLayout style="@style/WidgetChip">
        <TextView style="@style/WidgetCategoryName" android:text="@string/widget_preview_fuel" />
        <TextView style="@style/WidgetPercent" android:text="5%" />
      </LinearLayout>
      <TextView style="@style/WidgetCaption" android:text="@string/widget_preview_overflow" />
    </LinearLayout>
  </LinearLayout>

  <LinearLayout style="@style/WidgetRow">
    <ImageView style="@style/WidgetMarker" android:tint="#B8400F" />
    <TextView style="@style/WidgetPreviewCardName" android:text="@string/widget_preview_travel_card" />
    <LinearLayout style="@style/WidgetChipLine">
      <LinearLayout style="@style/WidgetChip">
        <TextView style="@style/WidgetCategoryName" android:text="@string/widget_preview_hotels" />
        <TextView style="@style/WidgetPercent" android:text="10%" />
      </LinearLayout>
      <LinearLayout style="@style/WidgetChip">
        <TextView style="@style/WidgetCategoryName" android:text="@string/widget_preview_taxi" />
        <TextView style="@style/WidgetPercent" android:text="5%" />
      </LinearLayout>
    </LinearLayout>
  </LinearLayout>

  <LinearLayout style="@style/WidgetRow">
    <ImageView style="@style/WidgetMarker" android:tint="#0B7260" />
    <TextView style="@style/WidgetPreviewCardName" android:text="@string/widget_preview_salary_card" />
    <LinearLayout style="@style/WidgetChipLine">
      <LinearLayout style="@style/WidgetChip">
        <TextView style="@style/WidgetCategoryName" android:text="@string/widget_preview_books" />
        <TextView style="@style/WidgetPercent" android:text="8%" />
      </LinearLayout>
      <LinearLayout style="@style/WidgetChip">
        <TextView style="@style/WidgetCategoryName" android:text="@string/widget_preview_cinema" />
        <TextView style="@style/WidgetPercent" android:text="5%" />
      </LinearLayout>
    </LinearLayout>
  </LinearLayout>
</LinearLayout>
