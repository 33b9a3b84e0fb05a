<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-28.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M51.4,32.1 Q54,29.9 56.6,32.1 L72.6,45.8 Q74,47 74,48.9 L74,70 Q74,74 70,74 L38,74 Q34,74 34,70 L34,48.9 Q34,47 35.4,45.8 Z M46.5,48 H51.5 Q53,48 53,49.5 V54.5 Q53,56 51.5,56 H46.5 Q45,56 45,54.5 V49.5 Q45,48 46.5,48 Z M56.5,48 H61.5 Q63,48 63,49.5 V54.5 Q63,56 61.5,56 H56.5 Q55,56 55,54.5 V49.5 Q55,48 56.5,48 Z M46.5,58 H51.5 Q53,58 53,59.5 V64.5 Q53,66 51.5,66 H46.5 Q45,66 45,64.5 V59.5 Q45,58 46.5,58 Z M56.5,58 H61.5 Q63,58 63,59.5 V64.5 Q63,66 61.5,66 H56.5 Q55,66 55,64.5 V59.5 Q55,58 56.5,58 Z" />
    </group>
</vector>
