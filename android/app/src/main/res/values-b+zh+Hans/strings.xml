<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">翻译</string>
    <string name="widget_join">加入房间</string>
    <string name="widget_description">开始翻译或加入房间。</string>
</resources>
