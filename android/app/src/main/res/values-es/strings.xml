<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">Traducir</string>
    <string name="widget_join">Entrar en sala</string>
    <string name="widget_description">Inicie una traducción o entre en una sala.</string>
</resources>
