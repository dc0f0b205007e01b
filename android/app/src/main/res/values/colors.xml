<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#F6F6F9</color>
    <color name="card">#FFFFFF</color>
    <color name="title">#2C2C47</color>
    <color name="staff_accent">#2468C4</color>
    <color name="accent_foreground">#FFFFFF</color>
    <color name="visitor_accent">#6A3DE8</color>
    <color name="visitor_tint">#E6DEFD</color>
</resources>
