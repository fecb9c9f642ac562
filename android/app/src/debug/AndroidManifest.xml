<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- A debug build connects to Metro, or to the Detox test runner. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
