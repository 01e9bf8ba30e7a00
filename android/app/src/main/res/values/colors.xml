<resources>
    <!-- The values of `palette` in src/Config/theme.js. -->
    <color name="brand">#1976D2</color>
    <color name="page">#F5F5F5</color>
</resources>
