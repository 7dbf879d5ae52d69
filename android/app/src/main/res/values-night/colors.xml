<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#151A22</color>
    <color name="accent">#FFA64D</color>
</resources>
