<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:pathData="M24,0H76A24,24 0 0 1 100,24V76A24,24 0 0 1 76,100H24A24,24 0 0 1 0,76V24A24,24 0 0 1 24,0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#2F86E8"
                android:endX="100"
                android:endY="100"
                android:startColor="#6A3DE8"
                android:startX="0"
                android:startY="0"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:fillAlpha="0.7"
        android:fillColor="#FFFFFF"
        android:pathData="M20,23H61A12,12 0 0 1 61,47H32A12,12 0 0 1 20,35Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M41,53H68A12,12 0 0 1 80,65V77H41A12,12 0 0 1 41,53Z" />
</vector>
