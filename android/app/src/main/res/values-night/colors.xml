<resources>
    <color name="accent">#5FD4BE</color>
    <color name="background">#0E1211</color>
    <color name="surface">#191F1D</color>
</resources>
