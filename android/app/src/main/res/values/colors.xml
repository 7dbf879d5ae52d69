<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FAF7F1</color>
    <color name="accent">#A94A08</color>
    <color name="icon_background">#A94A08</color>
</resources>
