<resources>
    <color name="brand">#0B6E69</color>
    <color name="accent">#0B6E69</color>
    <color name="background">#F7F5F0</color>
</resources>
