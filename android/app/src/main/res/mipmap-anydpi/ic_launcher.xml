<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 has no adaptive icons and shows the key alone. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_key"
    android:inset="2dp" />
