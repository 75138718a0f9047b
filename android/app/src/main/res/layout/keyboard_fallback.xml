<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/keyglot_background"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="16dp"
    android:visibility="gone">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:text="@string/keyboard_not_ready"
        android:textColor="@color/keyglot_text"
        android:textSize="16sp" />

    <Button
        android:id="@+id/switch_keyboard"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="12dp"
        android:backgroundTint="@color/keyglot_accent"
        android:minHeight="56dp"
        android:paddingLeft="24dp"
        android:paddingRight="24dp"
        android:text="@string/switch_keyboard"
        android:textAllCaps="false"
        android:textColor="@color/keyglot_on_accent"
        android:textSize="16sp" />
</LinearLayout>
