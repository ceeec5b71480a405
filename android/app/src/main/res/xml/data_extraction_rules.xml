<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" no longer prevents a transfer to a new phone. Passes and
  push keys are encrypted with Keystore keys that stay on the old one, so they would be unreadable.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
