<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="14dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
            android:layout_width="26dp"
            android:layout_height="26dp"
            android:importantForAccessibility="no"
            android:src="@drawable/logo" />

        <TextView
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginStart="8dp"
            android:text="@string/app_name"
            android:textColor="@color/title"
            android:textSize="15sp"
            android:textStyle="bold" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginTop="12dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <LinearLayout
            android:id="@+id/widget_translate"
            style="@style/WidgetButton"
            android:background="@drawable/widget_translate_background"
            android:contentDescription="@string/widget_translate">

            <ImageView
                style="@style/WidgetButtonIcon"
                android:src="@drawable/widget_translate_icon" />

            <TextView
                style="@style/WidgetButtonTitle"
                android:text="@string/widget_translate"
                android:textColor="@color/accent_foreground" />
        </LinearLayout>

        <LinearLayout
            android:id="@+id/widget_join"
            style="@style/WidgetButton"
            android:layout_marginStart="12dp"
            android:background="@drawable/widget_join_background"
            android:contentDescription="@string/widget_join">

            <ImageView
                style="@style/WidgetButtonIcon"
                android:src="@drawable/widget_join_icon" />

            <TextView
                style="@style/WidgetButtonTitle"
                android:text="@string/widget_join"
                android:textColor="@color/visitor_accent" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
