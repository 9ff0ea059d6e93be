<!-- Written by scripts/draw-icon.mjs -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:strokeColor="#eee8d5" android:strokeWidth="3.5" android:strokeLineCap="round" android:pathData="M31,44 L31,38.5 Q31,34.5 35,34.5 L40.5,34.5 M77,44 L77,38.5 Q77,34.5 73,34.5 L67.5,34.5 M77,64 L77,69.5 Q77,73.5 73,73.5 L67.5,73.5 M31,64 L31,69.5 Q31,73.5 35,73.5 L40.5,73.5" />
    <path android:strokeColor="#268bd2" android:strokeWidth="2" android:strokeLineCap="round" android:pathData="M42.5,54 A11.5,11.5 0 0 0 65.5,54 A11.5,11.5 0 0 0 42.5,54 Z" />
    <path android:fillColor="#dc322f" android:pathData="M46.5,54 A7.5,7.5 0 0 0 61.5,54 A7.5,7.5 0 0 0 46.5,54 Z" />
</vector>
