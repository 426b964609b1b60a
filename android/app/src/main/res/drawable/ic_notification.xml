<!-- The paths of assets/logo.svg. Android draws only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-9.4" android:translateY="-7.4">
        <path
            android:pathData="M37,24v15a10,10 0,0 1,-20 1"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M34.25,11l19,8.5 -19,8.5z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
