<?xml version="1.0" encoding="utf-8"?>
<!-- The icon's curve in one colour, as the status bar needs it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,17.5c4,0 4.6,-11 8.8,-11c4.6,0 5,11 11.2,11"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2.2" />
</vector>
