<!-- API level 31 and later. Only the database and the documents are included, so cloud tokens stay on the device. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="database" path="." />
    <include domain="file" path="storage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="storage" />
  </device-transfer>
</data-extraction-rules>
