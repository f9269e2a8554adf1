<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- The one folder that the share sheet may read: see src/data/device/files.ts. -->
    <cache-path name="shared" path="shared/" />
</paths>
