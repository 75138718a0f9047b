<?xml version="1.0" encoding="utf-8"?>
<!-- The Signature theme of src/theme/palettes.ts, for what Android draws without React Native. -->
<resources>
    <color name="keyglot_background">#11142B</color>
    <color name="keyglot_text">#F5F6FF</color>
    <color name="keyglot_accent">#5FE3C4</color>
    <color name="keyglot_accent_edge">#2AA68A</color>
    <color name="keyglot_on_accent">#06231D</color>
</resources>
