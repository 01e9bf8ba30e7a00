<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup does not cover a transfer, which would copy the token and the sale queue. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
