<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillAlpha="0.7"
            android:fillColor="#FFFFFF"
            android:pathData="M20,23H61A12,12 0 0 1 61,47H32A12,12 0 0 1 20,35Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41,53H68A12,12 0 0 1 80,65V77H41A12,12 0 0 1 41,53Z" />
    </group>
</vector>
