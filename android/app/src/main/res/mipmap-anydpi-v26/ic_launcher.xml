<?xml version="1.0" encoding="utf-8"?>
<!-- The inset keeps the key inside the safe zone of every launcher mask. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/keyglot_background" />
    <foreground>
        <inset
            android:drawable="@drawable/ic_key"
            android:inset="28%" />
    </foreground>
    <monochrome>
        <inset
            android:drawable="@drawable/ic_key_outline"
            android:inset="28%" />
    </monochrome>
</adaptive-icon>
