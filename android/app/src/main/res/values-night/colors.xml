<resources>
    <color name="accent">#4FD1C2</color>
    <color name="background">#0B121B</color>
</resources>
