<?xml version="1.0" encoding="utf-8"?>
<!-- One subtype: typing languages are chosen in Keyglot's own settings. -->
<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="com.keyglot.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_subtype"
        android:overridesImplicitlyEnabledSubtype="true" />
</input-method>
