<!-- The mark of assets/logo.svg, inside the 66 dp safe zone. The latch and the seam are cut out,
     so that the same drawable serves as the monochrome icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.25" android:scaleY="1.25" android:translateX="22" android:translateY="24.5">
        <path
            android:fillColor="@color/navy"
            android:pathData="M12,23h16a3,3 0,0 1,3 3v2.6h-8.5v-0.4a1.2,1.2 0,0 0,-1.2 -1.2h-2.6a1.2,1.2 0,0 0,-1.2 1.2v0.4h-8.5v-2.6a3,3 0,0 1,3 -3z M9,30.4h8.5v0.4a1.2,1.2 0,0 0,1.2 1.2h2.6a1.2,1.2 0,0 0,1.2 -1.2v-0.4h8.5v5.6a3,3 0,0 1,-3 3h-16a3,3 0,0 1,-3 -3z" />
        <path
            android:pathData="M28,15.5a10,10 0,0 1,8 8.5M29,8.5a17,17 0,0 1,13.5 14.5"
            android:strokeColor="@color/navy"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
