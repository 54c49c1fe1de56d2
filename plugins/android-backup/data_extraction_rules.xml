<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. SecureStore's preferences are omitted: no other device can decrypt them. -->
<data-extraction-rules>
  <!-- Files are omitted, because a backup above 25 MB is skipped entirely. -->
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
