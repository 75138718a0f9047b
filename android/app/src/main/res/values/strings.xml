<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Keyglot</string>
    <string name="keyboard_subtype">Multilingual</string>
    <string name="keyboard_not_ready">Keyglot is taking longer than usual to start.</string>
    <string name="switch_keyboard">Switch keyboard</string>
</resources>
