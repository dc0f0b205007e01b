<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">ترجمة</string>
    <string name="widget_join">دخول غرفة</string>
    <string name="widget_description">ابدأ ترجمة أو ادخل غرفة.</string>
</resources>
