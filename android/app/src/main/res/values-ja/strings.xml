<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">通訳</string>
    <string name="widget_join">ルームに参加</string>
    <string name="widget_description">通訳を開始するか、ルームに参加します。</string>
</resources>
