<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Workflows call hosts on the local network. Each http:// URL needs the user's confirmation. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
