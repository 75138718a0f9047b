<?xml version="1.0" encoding="utf-8"?>
<!-- The outline of ic_key, which the launcher tints for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M13,1.3h22a10.7,10.7 0,0 1,10.7 10.7v24a10.7,10.7 0,0 1,-10.7 10.7h-22a10.7,10.7 0,0 1,-10.7 -10.7v-24a10.7,10.7 0,0 1,10.7 -10.7z"
        android:strokeColor="@color/keyglot_on_accent"
        android:strokeWidth="2.6" />
    <group
        android:scaleX="1.15"
        android:scaleY="1.15"
        android:translateX="10.2"
        android:translateY="10.2">
        <path
            android:pathData="M5,8l6,6M4,14l6,-6 2,-3M2,5h12M7,2h1M22,22l-5,-10 -5,10M14,18h6"
            android:strokeColor="@color/keyglot_on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.3" />
    </group>
</vector>
