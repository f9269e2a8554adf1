<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Migraine Nutrition Therapy</string>
    <string name="title_activity_main">Migraine Diet</string>
    <string name="package_name" translatable="false">app.migrainenutritiontherapy</string>
    <string name="custom_url_scheme" translatable="false">app.migrainenutritiontherapy</string>
</resources>
