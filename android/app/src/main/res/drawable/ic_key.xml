<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is the "languages" icon of Lucide (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/keyglot_accent_edge"
        android:pathData="M13,4h22a12,12 0,0 1,12 12v20a12,12 0,0 1,-12 12h-22a12,12 0,0 1,-12 -12v-20a12,12 0,0 1,12 -12z" />
    <path
        android:fillColor="@color/keyglot_accent"
        android:pathData="M13,0h22a12,12 0,0 1,12 12v20a12,12 0,0 1,-12 12h-22a12,12 0,0 1,-12 -12v-20a12,12 0,0 1,12 -12z" />
    <group
        android:scaleX="1.15"
        android:scaleY="1.15"
        android:translateX="10.2"
        android:translateY="8.2">
        <path
            android:pathData="M5,8l6,6M4,14l6,-6 2,-3M2,5h12M7,2h1M22,22l-5,-10 -5,10M14,18h6"
            android:strokeColor="@color/keyglot_on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.3" />
    </group>
</vector>
