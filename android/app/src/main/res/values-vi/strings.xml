<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">Dịch</string>
    <string name="widget_join">Vào phòng</string>
    <string name="widget_description">Bắt đầu dịch hoặc vào một phòng.</string>
</resources>
