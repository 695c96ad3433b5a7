<!-- The rules of data_extraction_rules.xml, for API level 30 and earlier. -->
<full-backup-content>
  <include domain="database" path="." requireFlags="clientSideEncryption" />
  <include domain="file" path="storage" requireFlags="clientSideEncryption" />
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
