<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#11161c</color>
    <color name="accent">#92b0cf</color>
</resources>
