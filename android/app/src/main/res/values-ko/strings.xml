<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">통역</string>
    <string name="widget_join">대화방 참여</string>
    <string name="widget_description">통역을 시작하거나 대화방에 참여하세요.</string>
</resources>
