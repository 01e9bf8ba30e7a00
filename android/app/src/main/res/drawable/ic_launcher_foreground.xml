<?xml version="1.0" encoding="utf-8"?>
<!-- The seedling and drawer, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#90CAF9" android:pathData="M46,46C32,47 25,39 25,27c13,-1 21,6 21,19Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M46,58V41c0,-14 9,-23 26,-22c0,14 -8,22 -22,23v16Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M28,56h40a6,6 0 0 1 6,6v9a6,6 0 0 1 -6,6h-40a6,6 0 0 1 -6,-6v-9a6,6 0 0 1 6,-6ZM41.5,64a2.5,2.5 0 0 0 0,5h13a2.5,2.5 0 0 0 0,-5Z" />
    </group>
</vector>
