<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group
        android:translateX="-29"
        android:translateY="-29">
        <path
            android:pathData="M55,39H51a15,15 0,0 0,0 30H55"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M60.5,39a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M63,63.5L72.5,69L63,74.5z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
