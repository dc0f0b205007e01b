<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_translate">Traduire</string>
    <string name="widget_join">Rejoindre</string>
    <string name="widget_description">Lancez une traduction ou rejoignez un salon.</string>
</resources>
