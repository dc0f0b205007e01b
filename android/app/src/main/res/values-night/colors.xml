<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#12122A</color>
    <color name="card">#23233F</color>
    <color name="title">#FFFFFF</color>
    <color name="staff_accent">#7DB3F5</color>
    <color name="accent_foreground">#12122A</color>
    <color name="visitor_accent">#B9A2FF</color>
    <color name="visitor_tint">#352B66</color>
</resources>
