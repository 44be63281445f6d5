<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" stops cloud backup only, and these rules decide a transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- With an include, nothing else travels: the keychain's entries are in other folders. -->
        <!-- In the database domain, a subfolder is a fatal lint error that stops a release build. -->
        <include domain="root" path="databases/NoBackup" />
        <exclude domain="root" path="databases/NoBackup/transit" />
    </device-transfer>
</data-extraction-rules>
