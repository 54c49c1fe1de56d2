<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Files are omitted, because a backup above 25 MB is skipped entirely. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
