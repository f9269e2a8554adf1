<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Migräne-Ernährungstherapie</string>
    <string name="title_activity_main">Migräne-Kost</string>
</resources>
