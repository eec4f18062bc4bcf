<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="48" android:viewportHeight="48">
    <group android:pivotX="24" android:pivotY="24" android:scaleX="0.67" android:scaleY="0.67">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M24 8.5c3.6 2.4 7.4 3.7 11.2 4.1 0.8 0.1 1.3 0.7 1.3 1.5v9.6c0 7.6-5 13.1-11.9 15.9a1.6 1.6 0 0 1-1.2 0C16.5 36.8 11.5 31.3 11.5 23.7v-9.6c0-0.8 0.5-1.4 1.3-1.5 3.8-0.4 7.6-1.7 11.2-4.1zM24 15.5a6 6 0 0 1 3.6 10.8c-0.5 0.4-0.8 0.9-0.8 1.5h-5.6c0-0.6-0.3-1.1-0.8-1.5A6 6 0 0 1 24 15.5zM21.4 29.2h5.2v1a2 2 0 0 1-2 2h-1.2a2 2 0 0 1-2-2z" />
    </group>
</vector>
