<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#e9edf1</color>
    <color name="accent">#39597a</color>
    <color name="ic_launcher_background">#39597a</color>
</resources>
