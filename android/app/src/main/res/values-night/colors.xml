<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#1A1B1E</color>
    <color name="primary">#62A8E5</color>
</resources>
