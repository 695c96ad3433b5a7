<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.INTERNET" />

  <!-- Libraries declare these for features that the app does not use. -->
  <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove" />
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />
  <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

  <application
    android:name=".MainApplication"
    android:allowBackup="true"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:fullBackupContent="@xml/backup_rules"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:supportsRtl="false"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="${usesCleartextTraffic}"
    tools:replace="android:supportsRtl">

    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:exported="true"
      android:launchMode="singleTask"
      android:theme="@style/BootTheme"
      android:windowSoftInputMode="adjustResize">

      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>

      <!-- Mail apps label many Visio attachments application/octet-stream. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:scheme="content" />
        <data android:mimeType="application/pdf" />
        <data android:mimeType="application/octet-stream" />
        <data android:mimeType="application/vnd.visio" />
        <data android:mimeType="application/vnd.visio.xml" />
        <data android:mimeType="application/vnd.visio2013" />
        <data android:mimeType="application/vnd.ms-visio.viewer" />
        <data android:mimeType="application/vnd.ms-visio.drawing" />
        <data android:mimeType="application/vnd.ms-visio.drawing.main+xml" />
        <data android:mimeType="application/vnd.ms-visio.drawing.macroEnabled.12" />
        <data android:mimeType="application/vnd.ms-visio.drawing.macroenabled.12" />
        <data android:mimeType="application/vnd.ms-visio.template" />
        <data android:mimeType="application/vnd.ms-visio.template.main+xml" />
      </intent-filter>

      <!-- A file with another type, such as a .vdx labeled text/xml. pathSuffix requires API level 31. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:scheme="content" />
        <data android:host="*" />
        <data android:mimeType="*/*" />
        <data android:pathSuffix=".vsd" />
        <data android:pathPattern=".*\\.vsd" />
        <data android:pathSuffix=".vdx" />
        <data android:pathPattern=".*\\.vdx" />
        <data android:pathSuffix=".vsdx" />
        <data android:pathPattern=".*\\.vsdx" />
        <data android:pathSuffix=".vsdm" />
        <data android:pathPattern=".*\\.vsdm" />
        <data android:pathSuffix=".vstx" />
        <data android:pathPattern=".*\\.vstx" />
      </intent-filter>

      <intent-filter>
        <action android:name="android.intent.action.SEND" />
        <action android:name="android.intent.action.SEND_MULTIPLE" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:mimeType="application/pdf" />
        <data android:mimeType="application/octet-stream" />
        <data android:mimeType="application/vnd.visio" />
        <data android:mimeType="application/vnd.visio.xml" />
        <data android:mimeType="application/vnd.visio2013" />
        <data android:mimeType="application/vnd.ms-visio.viewer" />
        <data android:mimeType="application/vnd.ms-visio.drawing" />
        <data android:mimeType="application/vnd.ms-visio.drawing.main+xml" />
        <data android:mimeType="application/vnd.ms-visio.drawing.macroEnabled.12" />
        <data android:mimeType="application/vnd.ms-visio.drawing.macroenabled.12" />
        <data android:mimeType="application/vnd.ms-visio.template" />
        <data android:mimeType="application/vnd.ms-visio.template.main+xml" />
      </intent-filter>
    </activity>

    <!-- Merged into AppAuth's own declaration, which has the filter for appAuthRedirectScheme. -->
    <activity
      android:name="net.openid.appauth.RedirectUriReceiverActivity"
      android:exported="true"
      tools:ignore="MissingClass">
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="${googleRedirectScheme}" />
      </intent-filter>
    </activity>

    <!-- The WebView only rasterizes local pages, so it has no reason to contact Google. -->
    <meta-data android:name="android.webkit.WebView.EnableSafeBrowsing" android:value="false" />
    <meta-data android:name="android.webkit.WebView.MetricsOptOut" android:value="true" />
  </application>
</manifest>
