<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- background and primary equal the tokens in src/theme. -->
    <color name="background">#F7F9FF</color>
    <color name="primary">#0051AE</color>
    <color name="icon_background">#0B3F87</color>
</resources>
