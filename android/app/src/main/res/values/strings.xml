<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Cuewire</string>
    <string name="service_channel_name">Background activity</string>
    <string name="service_channel_description">Shown while workflows run or the webhook listener is on.</string>
    <string name="service_executing">Running workflows</string>
    <string name="service_listening">Listening for webhooks</string>
</resources>
