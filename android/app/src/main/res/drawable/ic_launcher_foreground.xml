<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M55,39H51a15,15 0,0 0,0 30H55"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6.5" />
    <path
        android:fillColor="#F5C36B"
        android:pathData="M60.5,39a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0z" />
    <path
        android:fillColor="#5FE0C4"
        android:pathData="M63,63.5L72.5,69L63,74.5z"
        android:strokeColor="#5FE0C4"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
</vector>
