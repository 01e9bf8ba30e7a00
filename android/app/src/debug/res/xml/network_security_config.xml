<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds only: cleartext for Metro, and a developer's own certificate authority for the server. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
