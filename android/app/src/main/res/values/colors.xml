<resources>
    <color name="accent">#0B6B5D</color>
    <color name="background">#F6F5F1</color>
    <color name="surface">#FFFFFF</color>
</resources>
