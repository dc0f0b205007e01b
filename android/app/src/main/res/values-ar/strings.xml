<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">ترجمة</string>
    <string name="widget_join">الانضمام إلى غرفة</string>
    <string name="widget_description">ابدأ ترجمة أو انضم إلى غرفة.</string>
</resources>
