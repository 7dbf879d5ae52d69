<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:rotation="-45"
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="1.2"
        android:translateY="-1.2">
        <path
            android:fillColor="@color/accent"
            android:fillType="evenOdd"
            android:pathData="M22,54 C32,31 66,28 88,54 C66,80 32,77 22,54 Z M32.2,51 a1.8,1.8 0 0 1 3.6,0 v6 a1.8,1.8 0 0 1 -3.6,0 Z M39.7,45.5 a1.8,1.8 0 0 1 3.6,0 v17 a1.8,1.8 0 0 1 -3.6,0 Z M47.2,49 a1.8,1.8 0 0 1 3.6,0 v10 a1.8,1.8 0 0 1 -3.6,0 Z M54.7,43 a1.8,1.8 0 0 1 3.6,0 v22 a1.8,1.8 0 0 1 -3.6,0 Z M62.2,48 a1.8,1.8 0 0 1 3.6,0 v12 a1.8,1.8 0 0 1 -3.6,0 Z M69.7,51.5 a1.8,1.8 0 0 1 3.6,0 v5 a1.8,1.8 0 0 1 -3.6,0 Z" />
        <path
            android:pathData="M14,54 H26"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
