<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Maju</string>
    <string name="widget_translate">Translate</string>
    <string name="widget_join">Join room</string>
    <string name="widget_description">Start a translation or join a room.</string>
</resources>
