<!-- The 64-unit paths of assets/logo.svg, scaled to the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M37,24v15a10,10 0,0 1,-20 1"
            android:strokeColor="#085CA7"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFB020"
            android:pathData="M34.25,11l19,8.5 -19,8.5z"
            android:strokeColor="#FFB020"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
